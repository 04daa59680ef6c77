import { useStyles } from '#themes/useStyles';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

/** A small icon with a few words, as on a list card. */
export const Fact = ({ icon, tone, children }) => {
  const { theme } = useStyles();
  return (
    <Row style={{ gap: 6, flexShrink: 1 }}>
      <Icon name={icon} size={12} color={theme.tones[tone]?.solid} />
      <Text variant="small" color={tone ?? 'quiet'} strong={Boolean(tone)} numberOfLines={2}>
        {children}
      </Text>
    </Row>
  );
};

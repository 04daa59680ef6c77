import { Button } from '#components/atoms/Button';
import { Icon } from '#components/atoms/Icon';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Callout.styles.js';

const ICON_BY_TONE = { red: 'warning', amber: 'warning', green: 'done' };

export const Callout = ({
  tone = 'blue',
  icon = ICON_BY_TONE[tone] ?? 'info',
  title,
  body,
  selectable,
  actions = [],
}) => {
  const { styles, theme } = useStyles(stylesFor);
  const buttons = actions.filter(Boolean);
  return (
    <Row wrap gap="md" style={[styles.callout, { backgroundColor: theme.tones[tone].tint }]}>
      <Row top gap="md" style={styles.message}>
        <Stack style={styles.icon}>
          <Icon name={icon} size={16} color={theme.tones[tone].text} />
        </Stack>
        <Stack grow role={tone === 'red' ? 'alert' : undefined}>
          {title && (
            <Text strong color={tone}>
              {title}
            </Text>
          )}
          {body && (
            <Text selectable={selectable} color={tone}>
              {body}
            </Text>
          )}
        </Stack>
      </Row>
      {buttons.length > 0 && (
        <Row wrap style={styles.buttons}>
          {buttons.map((action, index) => (
            <Button key={action.label} grow kind={index === 0 ? 'primary' : 'plain'} {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
};

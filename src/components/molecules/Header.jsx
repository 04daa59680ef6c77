import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '#components/atoms/IconButton';
import { Column, Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Header.styles.js';

export const Header = ({ title, subtitle, onBack, actions = [], children }) => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <Column>
        <Row gap="xs" style={[styles.bar, !onBack && styles.indented]}>
          {onBack && <IconButton kind="header" icon="back" label={t('back')} onPress={onBack} />}
          <Stack grow>
            <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="small" color="onHeaderQuiet" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions.filter(Boolean).map((action) => (
            <IconButton key={action.icon} kind="header" {...action} />
          ))}
        </Row>
        {children && <Stack style={styles.below}>{children}</Stack>}
      </Column>
    </SafeAreaView>
  );
};

import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '#components/atoms/IconButton';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { styles } from './Sheet.styles.js';

/** A dialog at the bottom of the screen, where a thumb can reach it. A `list` scrolls by itself. */
export const Sheet = ({ title, list, onDone, children }) => {
  const { t } = useTranslation();
  const { s } = useStyles(styles);
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={s.cover}>
      <Stack grow>
        <Modal
          visible
          onDismiss={() => onDone()}
          overlayAccessibilityLabel={t('dismiss')}
          style={s.anchor}
          contentContainerStyle={s.sheet}
        >
          <Stack
            role="dialog"
            aria-modal
            aria-label={title}
            style={[s.dialog, { paddingBottom: bottom }]}
          >
            <Row style={s.heading}>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onDone} />
            </Row>
            {list ?? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={s.body}>
                {children}
              </ScrollView>
            )}
          </Stack>
        </Modal>
      </Stack>
    </KeyboardAvoidingView>
  );
};

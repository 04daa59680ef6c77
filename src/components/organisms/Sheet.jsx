import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '#components/atoms/IconButton';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { acceptTap } from '../atoms/doubleTap.js';
import { stylesFor } from './Sheet.styles.js';

const MOST_OF_HEIGHT = 0.92;

/**
 * A dialog at the bottom of the screen, where a thumb can reach it. A `list` scrolls by itself, and
 * `action` is an icon button beside the title.
 */
export const Sheet = ({ title, action, list, onDone, children }) => {
  const { t } = useTranslation();
  const { styles, theme } = useStyles(stylesFor);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(height);
  // In points, because on iOS Paper gives limits to an inner layer whose parent fits its content.
  const size = {
    width: Math.min(width, theme.column.maxWidth),
    maxHeight: (heightAboveKeyboard - top) * MOST_OF_HEIGHT,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.cover}>
      <Stack grow onLayout={({ nativeEvent }) => setHeightAboveKeyboard(nativeEvent.layout.height)}>
        <Modal
          visible
          onDismiss={(event) => acceptTap(event) && onDone()}
          overlayAccessibilityLabel={t('dismiss')}
          style={styles.anchor}
          contentContainerStyle={[styles.sheet, size]}
        >
          <Stack
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.dialog, { paddingBottom: bottom }]}
          >
            <Row style={styles.heading}>
              <Stack grow style={styles.title}>
                <Text role="heading" aria-level={2} variant="heading">
                  {title}
                </Text>
              </Stack>
              {action && <IconButton {...action} />}
              <IconButton icon="close" label={t('close')} onPress={onDone} />
            </Row>
            {list ?? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            )}
          </Stack>
        </Modal>
      </Stack>
    </KeyboardAvoidingView>
  );
};

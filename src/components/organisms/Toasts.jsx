import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from '#components/atoms/Icon';
import { Column, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useKeyboardHeight } from '#hooks/app/useKeyboardHeight';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Toasts.styles.js';

// Clear of the tab bar and of a pinned button.
const BOTTOM_OFFSET = 148;
const GAP = 8;

const thenHide = (action) =>
  action &&
  (() => {
    Toast.hide();
    action();
  });

const Message = ({ isVisible, text1, text2, props: { icon, action, onPress } }) => {
  const { styles, theme } = useStyles(stylesFor);
  if (!isVisible) return null;
  return (
    <Column role="status" style={styles.frame}>
      <Touchable onPress={thenHide(onPress)} style={styles.toast}>
        <Icon name={icon} color={theme.colors.gold} />
        <Stack grow style={styles.words}>
          <Text strong={Boolean(text2)} color="onHeader">
            {text1}
          </Text>
          {Boolean(text2) && (
            <Text variant="small" color="onHeaderQuiet" numberOfLines={3}>
              {text2}
            </Text>
          )}
        </Stack>
        {action && (
          <Touchable onPress={thenHide(action.onPress)} style={styles.action}>
            <Text strong color="gold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Touchable>
    </Column>
  );
};

const config = { message: (toast) => <Message {...toast} /> };

export const Toasts = () => {
  const { top, bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and Android's window no longer shrinks for it.
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      topOffset={top + GAP}
      bottomOffset={bottom + Math.max(BOTTOM_OFFSET, keyboardHeight + GAP)}
    />
  );
};

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { Header } from '#components/molecules/Header';
import { WideContext } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Screen.styles.js';
import { SendingBanner } from './SendingBanner.jsx';
import { UnsentText } from './UnsentText.jsx';

/**
 * The frame of every signed-in screen. `add` is its + button, and `footer` its pinned action. A
 * `wide` one gives its header, page and lists a tablet's whole width, for tables.
 */
export const Screen = ({
  below,
  add,
  footer,
  hasBanner = true,
  wide = false,
  children,
  ...header
}) => {
  const navigation = useNavigation();
  const { styles } = useStyles(stylesFor);
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <WideContext value={wide}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, footer && styles.withFooter]}>
        <Header onBack={isTab ? null : navigation.goBack} {...header}>
          {below}
        </Header>
        {hasBanner && <SendingBanner />}
        <UnsentText />
        <SafeAreaView
          edges={isTab ? ['left', 'right'] : ['left', 'right', 'bottom']}
          style={styles.safe}
        >
          <Stack style={styles.screen}>
            {children}
            {add && <IconButton kind="floating" icon="add" {...add} />}
          </Stack>
          {footer}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </WideContext>
  );
};

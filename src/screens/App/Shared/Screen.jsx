import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { Header } from '#components/molecules/Header';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Screen.styles.js';
import { SendingBanner } from './SendingBanner.jsx';

/** The frame of every signed-in screen. `add` is its + button, and `footer` its pinned action. */
export const Screen = ({ below, add, footer, hasBanner = true, children, ...header }) => {
  const navigation = useNavigation();
  const { styles } = useStyles(stylesFor);
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, footer && styles.withFooter]}>
      <Header onBack={isTab ? null : navigation.goBack} {...header}>
        {below}
      </Header>
      {hasBanner && <SendingBanner />}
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
  );
};

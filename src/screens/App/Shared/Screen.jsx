import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { Header } from '#components/molecules/Header';
import { useStyles } from '#themes/useStyles';
import { styles } from './Screen.styles.js';
import { SendingBanner } from './SendingBanner.jsx';

/** The frame of every signed-in screen. `add` is its + button, and `footer` its pinned action. */
export const Screen = ({ below, add, footer, hasBanner = true, children, ...header }) => {
  const navigation = useNavigation();
  const { s } = useStyles(styles);
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={[s.screen, footer && s.withFooter]}>
      <Header onBack={isTab ? null : navigation.goBack} {...header}>
        {below}
      </Header>
      {hasBanner && <SendingBanner />}
      <SafeAreaView edges={isTab ? ['left', 'right'] : ['left', 'right', 'bottom']} style={s.safe}>
        <Stack style={s.screen}>
          {children}
          {add && <IconButton kind="floating" icon="add" {...add} />}
        </Stack>
        {footer}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

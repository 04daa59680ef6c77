import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '#components/atoms/Button';
import { Stack } from '#components/atoms/Layout';
import { useApp, useStore } from '#context/AppContext';
import { SheetProvider } from '#context/SheetContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useSignOut } from '#hooks/account/useSignOut';
import { AuthLayout } from './AuthLayout.jsx';

const LockScreen = () => {
  const { t } = useTranslation('auth');
  const { lock } = useApp();
  const signOut = useSignOut();
  const prompt = t('lock.prompt');

  useEffect(() => {
    Keyboard.dismiss();
    lock.unlock(prompt);
  }, [lock, prompt]);

  return (
    <AuthLayout title={t('lock.title')} intro={t('lock.intro')}>
      <Button
        large
        icon="fingerprint"
        label={t('lock.unlock')}
        onPress={() => lock.unlock(prompt)}
      />
      <Button kind="plain" label={t('account:signOut')} onPress={signOut} />
    </AuthLayout>
  );
};

/** The app stays mounted under the lock, so that a half-filled form is still there afterwards. */
export const LockGate = ({ children }) => {
  const isSignedIn = Boolean(useWorkspace());
  const isLocked = useStore(useApp().lock).isLocked && isSignedIn;
  return (
    <>
      {/* A view that can be flattened would re-parent the native navigator at each lock. */}
      <Stack grow collapsable={false} aria-hidden={isLocked} style={isLocked && { opacity: 0 }}>
        {children}
      </Stack>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <SheetProvider>
            <LockScreen />
          </SheetProvider>
        </View>
      )}
    </>
  );
};

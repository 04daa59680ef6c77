import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Icon } from '#components/atoms/Icon';
import { ErrorBoundary } from '#components/organisms/ErrorBoundary';
import { Toasts } from '#components/organisms/Toasts';
import { useApp, useStore } from '#context/AppContext';
import { SheetProvider } from '#context/SheetContext';
import { WorkspaceContext } from '#context/WorkspaceContext';
import { LockGate } from '#screens/Auth/LockGate';
import { libraryThemes } from '#themes/libraryThemes';
import { RootNavigator } from './navigation/RootNavigator.jsx';

const paperSettings = {
  icon: ({ name, color, size }) => <Icon name={name} color={color} size={size * 0.75} />,
};

export const App = ({ children }) => {
  const { session, preferences, services } = useApp();
  const { isReady, workspace } = useStore(session);
  const { theme } = useStore(preferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { paper, navigation } = libraryThemes[theme === 'system' ? systemScheme : theme];
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paper} settings={paperSettings}>
          <StatusBar style="light" />
          <ErrorBoundary onError={services.report}>
            {(crashes) => (
              <WorkspaceContext value={workspace}>
                <LockGate>
                  <SheetProvider>
                    <RootNavigator theme={navigation} crashes={crashes} />
                    {children}
                  </SheetProvider>
                  <Toasts key={workspace?.user.id} />
                </LockGate>
              </WorkspaceContext>
            )}
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

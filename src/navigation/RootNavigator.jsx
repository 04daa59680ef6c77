import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, useState } from 'react';
import { useSheet } from '#context/SheetContext';
import { TypedTextProvider } from '#context/TypedTextContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { screenIdOf } from '#hooks/sync/useDraft';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes.js';
import { SessionEffects } from './SessionEffects.jsx';
import { useLinks } from './useLinks.js';

const Stack = createNativeStackNavigator();
const HOME = { routes: [{ name: 'Tabs' }] };
const documentTitle = { formatter: () => 'Brightshift' };
// iOS 26 would swipe back from anywhere, against the swipes of tabs, rows and pictures.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export const RootNavigator = ({ theme, crashes }) => {
  const user = useWorkspace()?.user;
  const identity = user && `${user.id} ${user.role}`;
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const ask = useSheet();
  const linking = useLinks(navigation, { isReady, isSignedIn: Boolean(user) });

  // A sheet belongs to the user, and to the screen, that opened it.
  useEffect(() => () => void ask(), [ask, identity]);
  const screenInFront = useRef(null);
  const noteScreen = () => {
    const key = navigation.getCurrentRoute()?.key;
    if (key !== screenInFront.current) ask();
    screenInFront.current = key;
  };
  const start = () => {
    noteScreen();
    setReady(true);
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={crashes > 0 ? HOME : undefined}
      onReady={start}
      onStateChange={noteScreen}
    >
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={({ route, children }) =>
          user ? (
            <TypedTextProvider key={identity} route={route}>
              {children}
            </TypedTextProvider>
          ) : (
            children
          )
        }
      >
        {(user ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES).map(({ name, component, openTo }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={!openTo || openTo(user) ? component : UnavailableScreen}
            getId={({ params }) => screenIdOf({ name, params })}
          />
        ))}
      </Stack.Navigator>
      {user && isReady && (
        <SessionEffects key={identity} navigation={navigation} crashes={crashes} />
      )}
    </NavigationContainer>
  );
};

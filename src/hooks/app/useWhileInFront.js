import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/**
 * Like `useSyncExternalStore`, but a screen that is behind another is not drawn again until it comes
 * to the front, so a tap pays only for what its user can see.
 */
export const useWhileInFront = (subscribe, read) => {
  const navigation = use(NavigationContext);
  const subscribeInFront = useCallback(
    (notify) => {
      let isInFront = navigation?.isFocused() ?? true;
      const stops = [
        subscribe(() => isInFront && notify()),
        navigation?.addListener('blur', () => (isInFront = false)),
        navigation?.addListener('focus', () => {
          isInFront = true;
          notify();
        }),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [subscribe, navigation],
  );
  return useSyncExternalStore(subscribeInFront, read);
};

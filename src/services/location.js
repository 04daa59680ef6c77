import * as Location from 'expo-location';
import { MINUTE, SECOND } from '#domain/time/durations';
import { withDeadline } from './deadline.js';

const freshFix = () =>
  withDeadline(
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }),
    8 * SECOND,
  );

// Any older, and it could be the previous site.
const recentFix = () =>
  Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE, requiredAccuracy: 200 });

export const location = {
  ask: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Null when there is no fix, as is usual in a basement. */
  find: async () =>
    (
      await freshFix()
        .catch(recentFix)
        .catch(() => null)
    )?.coords ?? null,
};

import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform, Settings } from 'react-native';
import { CHANNELS } from '#domain/notifications/links';
import { SECOND } from '#domain/time/durations';
import { LAUNCH_FLAG } from './launchFlag.js';

const TASK = 'send-unsent-work';
const REMINDER = 'unsent-work';
// The least that either system allows. Left out, it would be half a day or more.
const MINUTES_BETWEEN_RUNS = 15;

const allowLaunches = (isAllowed) => {
  if (Platform.OS === 'ios') Settings.set({ [LAUNCH_FLAG]: isAllowed });
};

/** What the system can do while the app is not on screen: run it now and then, and remind its user. */
export const background = {
  /** To be called as the app's code loads: a launch in the background mounts no screen. */
  onRun: (run) =>
    defineTask(TASK, async () => {
      const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
      return (await run()) ? Success : Failed;
    }),

  startRuns: async () => {
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS });
    allowLaunches(true);
  },

  /** Not during a run: Android would cut it short, and iOS would never be told that it ended. */
  stopRuns: async () => {
    await BackgroundTask.unregisterTaskAsync(TASK);
    allowLaunches(false);
  },

  /** Takes the place of any earlier reminder. */
  remindAfter: (delay, { title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delay / SECOND,
        channelId: CHANNELS.usual,
      },
    }),

  /** Whether it is still to come or already showing. */
  withdrawReminder: () =>
    Promise.all([
      Notifications.cancelScheduledNotificationAsync(REMINDER),
      Notifications.dismissNotificationAsync(REMINDER),
    ]),
};

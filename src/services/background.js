import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { CHANNELS } from '#domain/notifications/links';
import { SECOND } from '#domain/time/durations';

const TASK = 'send-unsent-work';
const REMINDER = 'unsent-work';
// The least that either system allows. Left out, it would be half a day or more.
const MINUTES_BETWEEN_RUNS = 15;

/** What the system can do while the app is not on screen: run it now and then, and remind its user. */
export const background = {
  /** To be called as the app's code loads: a launch in the background mounts no screen. */
  onRun: (run) =>
    defineTask(TASK, async () => {
      const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
      return (await run()) ? Success : Failed;
    }),

  startRuns: () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }),

  stopRuns: () => BackgroundTask.unregisterTaskAsync(TASK),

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

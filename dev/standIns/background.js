const nothing = async () => {};

/** A browser and Expo Go give an app no turns in the background, and it leaves no reminders there. */
export const noBackground = {
  onRun: nothing,
  startRuns: nothing,
  stopRuns: nothing,
  remindAfter: nothing,
  withdrawReminder: nothing,
};

/** The iOS user default that tells `plugins/withBackgroundLaunch.js` that there is work to send. */
export const LAUNCH_FLAG = 'hasUnsentWork';

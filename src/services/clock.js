export const systemClock = {
  now: () => Date.now(),
  /** Nobody can set this one, but it may stand still while the phone sleeps. */
  uptime: () => performance.now(),
  /** Returns a function that cancels the timer. */
  after: (delay, run) => {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};

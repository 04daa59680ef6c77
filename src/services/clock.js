export const systemClock = {
  now: () => Date.now(),
  /** Returns a function that cancels the timer. */
  after: (delay, run) => {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};

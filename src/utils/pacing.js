/** Gives a function that has `run` called after a delay, once for all the calls made meanwhile. */
export const soon = (clock, delay, run) => {
  let isWaiting = false;
  return () => {
    if (isWaiting) return;
    isWaiting = true;
    clock.after(delay, () => {
      isWaiting = false;
      run();
    });
  };
};

/** A clock whose `stop` cancels every timer set on it, and any that is set afterwards. */
export const stoppable = (clock) => {
  const cancels = new Set();
  let isStopped = false;
  return {
    now: clock.now,
    after: (delay, run) => {
      if (isStopped) return () => {};
      const cancel = clock.after(delay, () => cancels.delete(cancel) && run());
      cancels.add(cancel);
      return () => cancels.delete(cancel) && cancel();
    },
    stop: () => {
      isStopped = true;
      cancels.forEach((cancel) => cancel());
    },
  };
};

/** Runs `start` once for all who ask with the same key, and stops it when the last has left. */
export const shared = (start, keyOf = (input) => input) => {
  const running = new Map();
  return (input) => {
    const key = keyOf(input);
    if (!running.has(key)) running.set(key, { users: new Set(), stop: start(input) });
    const { users, stop } = running.get(key);
    const leave = () => {
      if (!users.delete(leave) || users.size > 0) return;
      running.delete(key);
      stop();
    };
    users.add(leave);
    return leave;
  };
};

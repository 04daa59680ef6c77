import { useSyncExternalStore } from 'react';
import { calendarDateOf } from '#domain/time/calendar';
import { MINUTE, SECOND } from '#domain/time/durations';
import { useWhileInFront } from './useWhileInFront.js';

const STEP = 10 * SECOND;
const listeners = new Set();
let timer;
let latest = {};

const subscribe = (listener) => {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((each) => each()), STEP);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};

// In steps, so that a count and the list it opens judge by the same moment.
const read = () => {
  const now = Math.floor(Date.now() / STEP) * STEP;
  if (latest.now !== now) latest = { now, today: calendarDateOf(now) };
  return latest;
};

/** A value worked out from the time. The component is drawn again only when that value changes. */
export const useAsTimePasses = (valueAt) =>
  useSyncExternalStore(subscribe, () => valueAt(read().now));

export const useNow = () => useWhileInFront(subscribe, () => read().now);

export const useMinute = () =>
  useWhileInFront(subscribe, () => Math.floor(read().now / MINUTE) * MINUTE);

export const useToday = () => useSyncExternalStore(subscribe, () => read().today);

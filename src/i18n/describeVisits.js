import { isSameDay } from 'date-fns/isSameDay';
import { HOUR } from '#domain/time/durations';

/** "6:02 PM – 9:40 PM". A day is named unless it goes without saying beside the time `known`. */
export const describeTimes = (t, format, { arrived_at, left_at }, known = arrived_at) => {
  const beside = (other, at) =>
    isSameDay(other, at) || (at > other && at - other < 12 * HOUR)
      ? format.time(at)
      : format.moment(at);
  if (arrived_at === null) return t('visits:noTime');
  const arrival = beside(known, arrived_at);
  return left_at === null
    ? t('visits:since', { arrival })
    : `${arrival} – ${beside(arrived_at, left_at)}`;
};

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { localMidnightOf } from '#domain/time/calendar';
import { isWholeDay } from '#domain/time/due';
import { HOUR, MINUTE } from '#domain/time/durations';

export const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const KB = 1024;
const MB = 1024 * KB;
// In metres, which is how distances are stored.
const FOOT = 0.3048;
const MILE = 5280 * FOOT;

// Rounded up, so that a file just over the limit never reads as the limit itself.
export const formatSize = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Math.ceil((bytes / MB) * 10) / 10} MB`;

/** Spanish has "mié, 6 de ene" beside "6 ene 2027". Without its "de", a span fits on one line. */
export const compact = (formatDate) => (at) => formatDate(at).replace(' de ', '\u00a0');

/** Dates, times and money in one language and zone, by default the phone's. Making one is slow. */
export const createFormat = ({ t, currency, timeZone }) => {
  const locale = t('common:locale');
  const dates = (options) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, ...(timeZone && { timeZone }) });
    return (time) => format.format(new Date(time));
  };
  const amounts = (digits) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });

  const clock = dates({ hour: 'numeric', minute: '2-digit' });
  // A time is never split over two lines.
  const time = (at) => clock(at).replace(/\s/g, '\u00a0');
  const weekday = compact(dates({ weekday: 'short', month: 'short', day: 'numeric' }));
  const dayOfYear = dates({ month: 'short', day: 'numeric' });
  const date = dates({ year: 'numeric', month: 'short', day: 'numeric' });
  const [whole, exact] = [amounts(0), amounts(2)];
  const tenths = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  const day = (at) => {
    const near = NEAR_DAYS[differenceInCalendarDays(at, Date.now())];
    if (near) return t(`common:${near}`);
    return isSameYear(at, Date.now()) ? weekday(at) : date(at);
  };
  const moment = (at) => `${day(at)}, ${time(at)}`;

  return {
    time,
    date,
    day,
    moment,
    longDay: dates({ weekday: 'long', month: 'long', day: 'numeric' }),
    calendarDate: (calendarDate) => date(localMidnightOf(calendarDate)),
    shortDate: (at) => (isSameYear(at, Date.now()) ? dayOfYear : date)(at),
    due: (at) => (isWholeDay(at) ? day(at) : moment(at)),
    money: (amount) => (Number.isInteger(amount) ? whole : exact).format(amount),
    // iOS has no `formatToParts`.
    currencyMark: whole.format(0).replace(/[\d\s]/g, ''),
    size: formatSize,
    distance: (metres) =>
      metres < MILE / 10
        ? t('common:feet', { distance: Math.round(metres / FOOT / 10) * 10 })
        : t('common:miles', { distance: tenths.format(metres / MILE) }),

    hours: ({ scheduled_start: start, scheduled_end: end }) => {
      if (!end) return time(start);
      return `${time(start)} – ${end - start < 24 * HOUR ? time(end) : moment(end)}`;
    },

    shift: ({ scheduled_start: start, scheduled_end: end }) =>
      end ? `${moment(start)} – ${isSameDay(start, end) ? time(end) : moment(end)}` : moment(start),

    length: (span) => {
      const minutes = Math.round(span / MINUTE);
      const parts = [
        minutes >= 60 && `${Math.floor(minutes / 60)} h`,
        (minutes % 60 > 0 || minutes === 0) && `${minutes % 60} min`,
      ];
      return parts.filter(Boolean).join(' ');
    },
  };
};

import { inHours } from '#domain/hours/stretches';
import { isSamePeriod, monthOf } from '#domain/time/periods';
import { compact } from './format.js';

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** What reports show: periods, decimal hours, and times in the company's zone. Keep it. */
export const createCompanyFormat = (locale, zone) => {
  const formatIn = (timeZone) => (options) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    return (value) => format.format(new Date(value));
  };
  // A calendar date is read as midnight in UTC.
  const [days, times] = [formatIn('UTC'), formatIn(zone)];
  const short = days({ month: 'short', day: 'numeric' });
  const full = days({ year: 'numeric', month: 'short', day: 'numeric' });
  const month = days({ year: 'numeric', month: 'long' });
  const weekday = days({ weekday: 'long', month: 'short', day: 'numeric' });
  const nameOfDay = days({ weekday: 'long' });
  const clock = times({ hour: 'numeric', minute: '2-digit' });
  const date = compact(times({ weekday: 'short', month: 'short', day: 'numeric' }));
  const time = (at) => clock(at).replace(/\s/g, '\u00a0');
  const decimals = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const wholes = new Intl.NumberFormat(locale);

  return {
    zoneName: zone.split('/').at(-1).replace(/_/g, ' '),
    time,
    moment: (at) => `${date(at)}, ${time(at)}`,
    date,
    day: (day) => capitalised(weekday(day)),
    weekday: (day) => capitalised(nameOfDay(day)),
    shortWeekday: days({ weekday: 'short' }),
    hours: (span) => decimals.format(inHours(span)),
    count: (number) => wholes.format(number),
    period: (period) => {
      const { first_day, last_day } = period;
      if (isSamePeriod(period, monthOf(first_day))) return capitalised(month(first_day));
      if (first_day === last_day) return full(first_day);
      const first = first_day.slice(0, 4) === last_day.slice(0, 4) ? short : full;
      return `${first(first_day)} – ${full(last_day)}`;
    },
  };
};

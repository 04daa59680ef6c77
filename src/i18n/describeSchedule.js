import { MONTHS_APART, monthDayOf, monthPartsOf, partsOf } from '#domain/schedule/recurrence';
import { unique } from '#domain/shared/values';
import { localMidnightOf } from '#domain/time/calendar';

export const WEEK = [1, 2, 3, 4, 5, 6, 0];
const MOST_NAMES = 2;

export const describeDay = (format, day) => format.day(localMidnightOf(day));

export const describeSpan = (t, format, { first_day, last_day }) => {
  if (!last_day) return t('schedule:from', { day: format.calendarDate(first_day) });
  return unique([first_day, last_day].map((day) => describeDay(format, day))).join(' – ');
};

/** "day 14" or "the first Saturday". */
export const describeMonthDay = (t, rule) => {
  const { date, week, weekday } = monthPartsOf(rule, rule.first_on);
  const which = t(`schedule:which.${monthDayOf(rule) === 'lastWeekday' ? 'last' : week}`);
  return t(`schedule:monthDay.${rule.month_day === 'lastWeekday' ? 'weekday' : rule.month_day}`, {
    date,
    which,
    weekday: t(`schedule:weekday.${weekday}`),
  });
};

const describeWeekdays = (t, weekdays) => {
  const days = WEEK.filter((day) => weekdays.includes(day));
  const [first, last] = [days[0], days.at(-1)].map((day) => t(`schedule:weekday.${day}`));
  const isRun = WEEK.indexOf(days.at(-1)) - WEEK.indexOf(days[0]) === days.length - 1;
  if (days.length === WEEK.length) return t('schedule:runs.daily');
  if (days.length === 1) return t('schedule:runs.weekly', { weekday: first });
  if (isRun && days.length > 2) return t('schedule:runs.through', { first, last });
  const names = days.map((day) => t(`workOrders:weekday.${day}`));
  return t('schedule:runs.weekdays', { days: names.join(', ') });
};

/** When a rule runs, in words. */
export const describePattern = (t, rule) => {
  if (rule.repeat === 'weekdays') return describeWeekdays(t, rule.weekdays);
  const months = MONTHS_APART[rule.repeat];
  const weekday = t(`schedule:weekday.${partsOf(rule.first_on).weekday}`);
  return months
    ? t('schedule:runs.months', { count: months, day: describeMonthDay(t, rule) })
    : t(`schedule:runs.${rule.repeat}`, { weekday });
};

export const describeSome = (t, names) => {
  const [named, count] = [names.slice(0, MOST_NAMES).join(', '), names.length - MOST_NAMES];
  return count > 0 ? t('schedule:andMore', { named, count }) : named;
};

export const buildingOf = ({ sites, clients }, { site_id, client_id, title }) =>
  (sites.get(site_id) ?? clients.get(client_id))?.name ?? title;

/** Why a Candidate is or is not a good choice. */
export const describeCandidate = (t, format, schedule, candidate) => {
  const { absence, busyWith, longWeek, hasWorkedThere } = candidate;
  const where = describeSome(t, unique(busyWith.map((job) => buildingOf(schedule, job))));
  const state =
    (absence && t('schedule:candidate.away', { span: describeSpan(t, format, absence) })) ||
    t(where ? 'schedule:candidate.busy' : 'schedule:candidate.free', { where });
  const overtime =
    longWeek && !absence && t('schedule:candidate.overtime', { length: format.length(longWeek) });
  return [state, overtime, hasWorkedThere && t('schedule:candidate.familiar')]
    .filter(Boolean)
    .join(' · ');
};

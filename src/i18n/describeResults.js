import { DAY, HOUR } from '#domain/time/durations';

const counted = (t, prefix, counts, names) =>
  names
    .filter((name) => counts[name] > 0)
    .map((name) => t(`${prefix}.${name}`, { count: counts[name] }))
    .join(' · ');

/** "7 passed · 3 failed" */
export const describeTally = (t, tally) =>
  counted(t, 'inspections:tally', tally, ['pass', 'fail', 'na', 'unrated']);

/** What became of the visits that were not done. */
export const describeUndone = (t, visits) =>
  counted(t, 'review:undone', visits, ['missed', 'closed', 'cancelled', 'open']);

/** A wait in the one unit that suits it. */
export const describeWait = (t, format, span) => {
  if (span >= 2 * DAY) return t('review:days', { count: Math.round(span / DAY) });
  return format.length(span < HOUR ? span : Math.round(span / HOUR) * HOUR);
};

/** What to say beside a signature about the changes since, if there were any. */
export const describeChangesSince = (t, { ids, removed }) =>
  [
    ids.length > 0 && t('signature:changed', { count: ids.length }),
    removed > 0 && t('signature:removed', { count: removed }),
  ]
    .filter(Boolean)
    .join(' ');

/** The headline Figures of a client's report, each as `{ label, value, note }`. */
export const describeFigures = (t, format, { visits, tickets, results, score }) => ({
  visits: {
    label: t('review:visitsDone'),
    value:
      visits.scheduled > 0
        ? t('review:outOf', { part: visits.done, whole: visits.scheduled })
        : '–',
    note:
      describeUndone(t, visits) || t(visits.scheduled > 0 ? 'review:allDone' : 'review:noVisits'),
  },
  tickets: {
    label: t('review:ticketsResolved'),
    value:
      tickets.reported > 0
        ? t('review:outOf', { part: tickets.resolved, whole: tickets.reported })
        : '–',
    note:
      tickets.usualTime === null
        ? tickets.reported === 0 && t('review:noTickets')
        : t('review:usualTime', { time: describeWait(t, format, tickets.usualTime) }),
  },
  score: {
    label: t('review:score'),
    value: score === null ? '–' : `${score}%`,
    note:
      score === null
        ? t('review:noScore')
        : t('review:averageOf', { count: results.filter((each) => each.score !== null).length }),
  },
});

import { clashesOf } from '#domain/board/board';
import { checksOn } from '#domain/board/findings';
import { wasDone, workedSpanOf } from '#domain/jobs/outcomes';
import { hasTime, lastLeftAt } from '#domain/jobs/visits';
import { missingFrom } from '#domain/schedule/jobs';
import { unique } from '#domain/shared/values';
import { daysBetween } from '#domain/time/calendar';
import { describeSome } from './describeSchedule.js';
import { NEAR_DAYS } from './format.js';

/** "Today", by working days: it is still today in the small hours. Else undefined. */
export const describeNearDay = (t, today, day) => {
  const near = NEAR_DAYS[daysBetween(today, day)];
  return near && t(`common:${near}`);
};

/** A job's crew, and whoever else has worked on it. */
export const peopleOn = ({ assignee_ids, visits }) =>
  unique([...assignee_ids, ...visits.filter(hasTime).map(({ user_id }) => user_id)]);

/** When a job was really worked, or null if it has not begun. */
export const describeRealTimes = (t, format, job) => {
  const { started_at, completed_at } = workedSpanOf(job);
  if (!started_at) return null;
  const end = completed_at ?? lastLeftAt(job);
  return job.status === 'in_progress' && !end
    ? t('board:since', { time: format.time(started_at) })
    : format.hours({ scheduled_start: started_at, scheduled_end: end });
};

export const describeFinding = (t, format, { name, count, took = 0, planned = 0, metres = 0 }) =>
  t(`board:finding.${name}`, {
    count,
    took: format.length(took),
    planned: format.length(planned),
    distance: format.distance(metres),
  });

/** All that there is to say of an Entry beyond its state. */
export const describeRemarks = (t, format, nameOf, { job, state, findings, isNoShow, delay }) => {
  const naming = (key, ids) =>
    ids.length > 0 && t(key, { names: describeSome(t, unique(ids).map(nameOf)) });
  const length = format.length(delay);
  // Past its end, how late it is no longer matters.
  const isLate = isNoShow && delay > 0 && delay < job.due_at - job.scheduled_start;
  return [
    isLate && t('board:late', { length }),
    state === 'overrunning' && t('board:over', { length }),
    job.cancel_reason && !wasDone(job) && t(`workOrders:cancelReason.${job.cancel_reason}`),
    job.status === 'scheduled' && naming('board:without', missingFrom(job)),
    naming(
      'board:doubleBooked',
      clashesOf(job).map(({ user_id }) => user_id),
    ),
    ...findings.map((finding) => describeFinding(t, format, finding)),
    checksOn(job).length > 0 && findings.length === 0 && t('board:checked.mark'),
  ].filter(Boolean);
};

export const describeTrouble = (t, { gaps, clashes }) =>
  [
    gaps > 0 && t('schedule:cover.gaps', { count: gaps }),
    clashes > 0 && t('board:ahead.clashes', { count: clashes }),
  ]
    .filter(Boolean)
    .join(' · ');

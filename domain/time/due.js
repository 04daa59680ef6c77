import { endOfDay } from 'date-fns/endOfDay';
import { kindOf } from '../records/registry.js';

const hasDeadlineToMeet = (record) => record.due_at != null && kindOf(record.path).isOpen(record);

export const isOverdue = (record, now) => hasDeadlineToMeet(record) && record.due_at < now;

/** A shift that starts today is today's, even when it ends after midnight. */
export const isDueToday = (record, now) =>
  hasDeadlineToMeet(record) &&
  record.due_at >= now &&
  (record.scheduled_start ?? record.due_at) <= endOfDay(now).getTime();

export const DUE_FILTERS = { overdue: isOverdue, today: isDueToday };

/** A date picked without a time is due at the day's last millisecond. */
export const wholeDayDue = (day) => endOfDay(day).getTime();
export const isWholeDay = (time) => time % 1000 === 999;

export const taskGroupOf = (task, now) => {
  if (task.done) return 'done';
  if (isOverdue(task, now)) return 'overdue';
  return isDueToday(task, now) ? 'today' : 'upcoming';
};

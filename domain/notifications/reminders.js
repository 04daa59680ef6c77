import { shiftCalendarDate } from '../time/calendar.js';
import { DAY, HOUR, MINUTE } from '../time/durations.js';
import { EXPIRY_WARNING_DAYS } from '../files/expiry.js';
import { UNDECIDED_RFP_STAGES } from '../kinds/rfps.js';
import { isWholeDay } from '../time/due.js';
import { kindNameOf } from '../records/paths.js';
import { kindOf } from '../records/registry.js';
import { OFFICE_ROLES } from '../people/roles.js';
import { momentIn } from '../time/zones.js';

/*
 * A step is news that may be sent once, from `at` up to `until`. Its key holds the date that it
 * warns of, so moving that date arms it again. Its `mark` is written on the record as it is sent.
 */

const dueSteps = (record) => {
  const kind = kindOf(record.path);
  if (record.due_at == null || !kind.isOpen(record)) return [];
  const { due_at } = record;
  const responsible = kind.responsibleFor(record);
  const to = responsible.length > 0 ? responsible : [record.created_by];
  return [
    {
      key: `soon ${due_at}`,
      at: due_at - DAY,
      until: due_at,
      type: 'due_soon',
      event: 'dueSoon',
      to,
    },
    { key: 'overdue', at: due_at, until: Infinity, type: 'overdue', event: 'overdue', to },
  ];
};

const missedStartSteps = ({ status, scheduled_start, due_at, assignee_ids, created_by }) => {
  if (status !== 'scheduled') return [];
  const at = scheduled_start + 30 * MINUTE;
  return [
    {
      key: `missed ${scheduled_start}`,
      at,
      until: Math.max(due_at, at + HOUR),
      type: 'due_soon',
      event: 'missedStart',
      to: [...assignee_ids, created_by],
      mark: { start_missed: true },
    },
  ];
};

const walkthroughSteps = ({ walkthrough_at, stage, owner_id }) => {
  if (!walkthrough_at || !UNDECIDED_RFP_STAGES.includes(stage)) return [];
  // With no time given, it may be first thing that day.
  const earliest = isWholeDay(walkthrough_at) ? walkthrough_at - DAY + 1 : walkthrough_at;
  return [
    {
      key: `walkthrough ${walkthrough_at}`,
      at: earliest - DAY,
      until: walkthrough_at,
      type: 'due_soon',
      event: 'walkthrough',
      to: [owner_id],
    },
  ];
};

const expirySteps = ({ expires_on, superseded, uploaded_by, person_id }, zone) => {
  if (!expires_on || superseded) return [];
  const starts = [-EXPIRY_WARNING_DAYS, -7, 1].map((days) =>
    momentIn(zone, shiftCalendarDate(expires_on, days), '00:00'),
  );
  return starts.map((at, index) => ({
    key: `expiry ${index} ${expires_on}`,
    at,
    until: starts[index + 1] ?? Infinity,
    ...(index < 2
      ? { type: 'due_soon', event: 'expiring' }
      : { type: 'overdue', event: 'expired' }),
    to: [uploaded_by, person_id].filter(Boolean),
    toRoles: OFFICE_ROLES,
  }));
};

export const reminderStepsOf = (record, zone) => {
  if (!record || record.deleted) return [];
  if (kindNameOf(record.path) === 'files') return expirySteps(record, zone);
  return [...dueSteps(record), ...missedStartSteps(record), ...walkthroughSteps(record)];
};

/** Which steps to send at `now`, and when to look again. */
export const planReminders = (steps, sentKeys, now) => {
  // "Overdue" is remembered through a moved date or a reopening: it goes once an item.
  const sent = sentKeys.filter(
    (key) => key === 'overdue' || steps.some((step) => step.key === key),
  );
  const waiting = steps.filter((step) => !sent.includes(step.key) && now < step.until);
  const later = waiting.filter((step) => step.at > now).map((step) => step.at);
  return {
    sent,
    due: waiting.filter((step) => step.at <= now),
    nextAt: later.length > 0 ? Math.min(...later) : null,
  };
};

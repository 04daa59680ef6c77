import { shiftCalendarDate } from '../time/calendar.js';
import { DAY, HOUR, MINUTE } from '../time/durations.js';
import { EXPIRY_WARNING_DAYS } from '../files/expiry.js';
import { UNDECIDED_RFP_STAGES } from '../kinds/rfps.js';
import { isWholeDay } from '../time/due.js';
import { kindNameOf } from '../records/paths.js';
import { kindOf } from '../records/registry.js';
import { OFFICE_ROLES } from '../people/roles.js';
import { momentIn } from '../time/zones.js';
import { responsibleFor } from './assignees.js';

/*
 * A step is news that each person may hear once, from `at` up to `until`. Its key is its name and
 * the date that it warns of, so moving that date arms it again. "Overdue" has no date, and so goes
 * once an item. A step's `mark` is written on the record as it is sent.
 */

const WEEKLY_OR_MORE = ['daily', 'weekdays'];
const START_GRACE = 30 * MINUTE;
const END_GRACE = HOUR;

const dueSteps = (record) => {
  if (record.due_at == null || !kindOf(record.path).isOpen(record)) return [];
  const { due_at } = record;
  const responsible = responsibleFor(record);
  const soon = {
    key: `soon ${due_at}`,
    at: due_at - DAY,
    until: due_at,
    type: 'due_soon',
    event: 'dueSoon',
  };
  const overdue = {
    key: 'overdue',
    until: Infinity,
    type: 'overdue',
    ...(kindNameOf(record.path) === 'workOrders'
      ? { at: due_at + END_GRACE, event: 'unfinished', toSupervisor: true }
      : { at: due_at, event: 'overdue' }),
  };
  return (WEEKLY_OR_MORE.includes(record.repeat) ? [overdue] : [soon, overdue]).map((step) => ({
    ...step,
    to: responsible.length > 0 ? responsible : [record.created_by],
    orAdmins: true,
  }));
};

const missedStartSteps = ({ status, scheduled_start, due_at, assignee_ids, start_missed }) => {
  if (status !== 'scheduled') return [];
  const at = scheduled_start + START_GRACE;
  return [
    {
      key: `missed ${scheduled_start}`,
      at,
      until: due_at + END_GRACE,
      type: 'overdue',
      event: 'missedStart',
      to: assignee_ids,
      toSupervisor: true,
      mark: !start_missed && { start_missed: true },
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
      orAdmins: true,
    },
  ];
};

const expirySteps = ({ expires_on, superseded, uploaded_by, person_id, person_left }, zone) => {
  if (!expires_on || superseded || person_left) return [];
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

const nameOf = (key) => key.split(' ')[0];

/** `told` holds, by a step's key, the ids of those who have heard it. */
export const isUntold = (told, { key, to }) =>
  !told[key] || to.some((id) => !told[key].includes(id));

/** Which steps to send at `now`, when to look again, and what is still worth remembering. */
export const planReminders = (steps, toldBefore, now) => {
  // What has no step now is remembered, because the item may be reopened.
  const isReplaced = (key) =>
    !steps.some((step) => step.key === key) &&
    steps.some((step) => nameOf(step.key) === nameOf(key));
  const told = Object.fromEntries(Object.entries(toldBefore).filter(([key]) => !isReplaced(key)));
  const waiting = steps.filter((step) => isUntold(told, step) && now < step.until);
  const later = waiting.filter((step) => step.at > now).map((step) => step.at);
  return {
    told,
    due: waiting.filter((step) => step.at <= now),
    nextAt: later.length > 0 ? Math.min(...later) : null,
  };
};

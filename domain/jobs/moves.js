import { number, object, string } from 'yup';
import { canMove } from '../changes/actions.js';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isManager } from '../people/roles.js';
import { differingFields, pick } from '../shared/values.js';
import { checklistOf, tasksOf } from './checklist.js';
import { CANCEL_REASONS, MOVES, ORDER_STATUSES } from './orderStatus.js';
import { isOrWasWorker, startsForOthers, wasWorkerAt } from './permissions.js';
import { ticksUnder } from './ticking.js';
import { keepingVisits } from './visitRecords.js';
import { withArrival, withCompletion, withOwnCompletion } from './visits.js';

const becoming = (record, order, extras) => {
  const fields = differingFields(record, order);
  return fields.length > 0 ? applied(pick(order, fields), extras) : UNCHANGED;
};

const logged = (record, to) => ({ type: 'status', from: record.status, to, note: null });

/** Why a Start or a Complete does not move the status. Its user's time is recorded all the same. */
const lossOf = ({ record, actor, at }) => {
  const lost = conflict(record, ['status']);
  if (record.status === 'cancelled') return { ...lost, reason: 'cancelled' };
  if (record.status === 'completed' || wasWorkerAt(at, actor, record)) return null;
  return { ...lost, reason: 'takenOff', by: record.changed_by?.assignee_ids ?? null };
};

const start = (change) => {
  const { record, actor, at, isClockWrong } = change;
  const order = startsForOthers(actor, record, at) ? record : withArrival(record, actor.id, change);
  const loss = lossOf(change);
  if (!loss && record.status === 'scheduled') {
    const started = { ...order, status: 'in_progress', started_at: at, start_missed: false };
    return becoming(record, started, { activity: logged(record, 'in_progress') });
  }
  // When a crewmate's Start arrived first, the earlier tap is when the work began.
  const wasFirst =
    !loss && !isClockWrong && record.status === 'in_progress' && at < record.started_at;
  const extras = order === record ? {} : { activity: { type: 'arrived' } };
  return { ...becoming(record, wasFirst ? { ...order, started_at: at } : order, extras), ...loss };
};

const complete = (change) => {
  const { record, related, seen, actor, at } = change;
  const order = withOwnCompletion(record, actor.id, change);
  const loss = lossOf(change) ?? (record.status === 'scheduled' && conflict(record, ['status']));
  if (loss || record.status === 'completed') {
    return { ...becoming(record, order, { activity: { type: 'finished' } }), ...loss };
  }
  const { tasks, done } = checklistOf(record, related?.ticks ?? []);
  const wasUnseen = ({ id, ticks }) =>
    ticks.length === 0 && Array.isArray(seen.line_ids) && !seen.line_ids.includes(id);
  const completed = {
    ...withCompletion(order, change),
    status: 'completed',
    completed_at: Math.max(at, record.started_at),
    lines_done: done,
    unseen_line_ids: tasks.filter(wasUnseen).map(({ id }) => id),
  };
  return becoming(record, completed, {
    activity: logged(record, 'completed'),
    mustHavePhoto: true,
  });
};

const cancel = ({ record, values, seen }) => {
  // The schedule got there first, and must now not bring it back.
  if (record.called_off) return applied({ ...values, called_off: false });
  if (record.status === 'cancelled') return UNCHANGED;
  if (record.status !== seen.status) return conflict(record, ['status']);
  const { cancel_reason } = values;
  return applied(values, { activity: { ...logged(record, 'cancelled'), cancel_reason } });
};

const PLANS = { in_progress: start, completed: complete, cancelled: cancel };

export const move = keepingVisits({
  schema: object({
    status: field.choice(ORDER_STATUSES),
    cancel_reason: string()
      .oneOf(CANCEL_REASONS)
      .when('status', { is: 'cancelled', then: (reason) => reason.required() }),
  }),
  allowed: (person, order, { values }) =>
    values.status === 'cancelled' ? isManager(person) : isOrWasWorker(person, order),
  describe: (order, values) => ({
    // With its visit at stake too, a Complete is still sent after its Start was lost.
    fields: values.status === 'cancelled' ? ['status'] : ['status', 'visits'],
    values,
    seen: {
      status: order.status,
      ...(values.status === 'completed' && { line_ids: tasksOf(order).map(({ id }) => id) }),
    },
  }),
  reads: ({ record, values }) =>
    values.status === 'completed' ? { ticks: ticksUnder(record) } : {},
  plan: (change) =>
    canMove(MOVES, change.seen.status, change.values.status)
      ? PLANS[change.values.status](change)
      : refused('move'),
});

export const locate = {
  schema: object({
    start_lat: field.coordinate(90).required(),
    start_lng: field.coordinate(180).required(),
    // In metres.
    start_accuracy: number().min(0).nullable().defined(),
  }),
  allowed: isOrWasWorker,
  describe: (order, values) => ({
    fields: ['start_lat'],
    values: { start_accuracy: null, ...values },
    seen: {},
  }),
  plan: ({ record, values, actor, at }) =>
    record.started_at !== null && record.start_lat === null && wasWorkerAt(at, actor, record)
      ? applied({ ...values, located_by: actor.id })
      : UNCHANGED,
};

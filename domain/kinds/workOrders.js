import { array, object, string } from 'yup';
import { canMove, editAction, loggedEdit } from '../changes/actions.js';
import { checklistOf } from '../jobs/checklist.js';
import * as field from '../input/fields.js';
import { UNCHANGED, applied, conflict, isLoss, refused } from '../changes/outcomes.js';
import { isManager } from '../people/roles.js';
import { LONGEST_ORDER, LONGEST_ORDER_DAYS, orderDueAt } from '../jobs/orderTimes.js';
import { pick, unique } from '../shared/values.js';
import { deskStaff, peopleIn, personIn } from '../records/readers.js';

const MOVES = {
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};
const LARGEST_CREW = 20;

export const ORDER_STATUSES = Object.keys(MOVES);
export const UNFINISHED_ORDER_STATUSES = ['scheduled', 'in_progress'];

const lengthIs =
  (isAcceptable) =>
  (end, { parent }) =>
    end == null || parent.scheduled_start == null || isAcceptable(end - parent.scheduled_start);

const details = object({
  title: field.title(),
  client_id: field.reference().required(field.REQUIRED),
  site_id: field.reference(),
  checklist: field.text(field.LONG_TEXT_LENGTH),
  scheduled_start: field.time().required(field.REQUIRED),
  scheduled_end: field
    .time()
    .test(
      'order',
      { key: 'endBeforeStart' },
      lengthIs((length) => length >= 0),
    )
    .test(
      'length',
      { key: 'orderTooLong', max: LONGEST_ORDER_DAYS },
      lengthIs((length) => length <= LONGEST_ORDER),
    ),
});

const crew = object({
  assignee_ids: array(field.reference().required())
    .required()
    .max(LARGEST_CREW, { key: 'tooMany', max: LARGEST_CREW })
    .test('distinct', field.REQUIRED, (ids = []) => unique(ids).length === ids.length)
    .default([]),
});

export const jobSchema = details.concat(crew);

const isFinal = ({ status }) => !UNFINISHED_ORDER_STATUSES.includes(status);
const isOnCrew = ({ id }, order) => order.assignee_ids.includes(id);
const isEditor = (person, order) => isManager(person) || order.created_by === person.id;
const isWorker = (person, order) => isManager(person) || isOnCrew(person, order);
const leadsSeries = (person, order) => isManager(person) && Boolean(order.series_id);
// Work done offline still lands after its author was taken off the crew.
const isOrWasWorker = (person, order) =>
  isWorker(person, order) || order.past_assignee_ids.includes(person.id);

export const canWorkOrder = (person, order) => isWorker(person, order) && !isFinal(order);
export const canEditOrder = (person, order) => isEditor(person, order) && !isFinal(order);
export const canCancelOrder = (person, order) => isManager(person) && !isFinal(order);

export const canChangeOnward = (person, order) =>
  leadsSeries(person, order) && order.status === 'scheduled';

/** The sweep sets the mark. A Start clears it, also one that is still on the phone. */
export const hasMissedStart = (order) =>
  order.start_missed === true && order.status === 'scheduled';

const effectsOfMove = ({ record, values: { status }, at }) => {
  if (status === 'in_progress') return { status, started_at: at, start_missed: false };
  if (status === 'completed') return { status, completed_at: Math.max(at, record.started_at) };
  return { status };
};

const move = {
  schema: object({ status: field.choice(ORDER_STATUSES) }),
  allowed: (person, order, { values }) =>
    values.status === 'cancelled' ? isManager(person) : isWorker(person, order),
  describe: (order, values) => ({ fields: ['status'], values, seen: pick(order, ['status']) }),
  plan: (change) => {
    const { record, values, seen, at } = change;
    if (!canMove(MOVES, seen.status, values.status)) return refused('move');
    if (values.status === 'in_progress' && ['in_progress', 'completed'].includes(record.status)) {
      // A crewmate's Start arrived first. The earliest tap is when the work began.
      return at < record.started_at ? applied({ started_at: at }) : UNCHANGED;
    }
    if (record.status === values.status) return UNCHANGED;
    if (record.status !== seen.status) return conflict(record, ['status']);
    return applied(effectsOfMove(change), {
      activity: { type: 'status', from: record.status, to: values.status, note: null },
      mustHavePhoto: values.status === 'completed',
    });
  },
};

const tick = {
  schema: object({ key: string().required(), done: field.flag() }),
  allowed: isOrWasWorker,
  describe: (order, values) => ({ fields: [`tick ${values.key}`], values, seen: {} }),
  plan: ({ record, values: { key, done }, actor, at }) => {
    const lines = checklistOf(record);
    const line = lines.find((candidate) => candidate.key === key);
    if (!line) return done ? conflict(record, ['checklist']) : UNCHANGED;
    if (Boolean(line.tick) === done) return UNCHANGED;
    const others = lines.filter((other) => other.tick && other !== line).map((other) => other.tick);
    return applied({ ticks: done ? [...others, { key, by: actor.id, at }] : others });
  },
};

const locate = {
  schema: object({
    start_lat: field.coordinate(90).required(),
    start_lng: field.coordinate(180).required(),
  }),
  allowed: isOrWasWorker,
  describe: (order, values) => ({ fields: ['start_lat'], values, seen: {} }),
  plan: ({ record, values, actor }) =>
    record.started_at && record.start_lat === null && isWorker(actor, record)
      ? applied({ ...values, located_by: actor.id })
      : UNCHANGED,
};

const assign = editAction({
  schema: crew,
  allowed: isManager,
  isFinal,
  planFor: ({ assignee_ids }, { record }) => {
    const added = assignee_ids.filter((id) => !record.assignee_ids.includes(id));
    const removed = record.assignee_ids.filter((id) => !assignee_ids.includes(id));
    return applied(
      { assignee_ids, past_assignee_ids: unique([...record.past_assignee_ids, ...removed]) },
      { activity: { type: 'assigned', added, removed }, mustBeActive: added },
    );
  },
});

const edit = editAction({
  schema: details,
  allowed: isEditor,
  linked: [['client_id', 'site_id']],
  isFinal,
  planFor: (patch, { record }) => ({
    ...loggedEdit(patch),
    patch: {
      ...patch,
      due_at: orderDueAt({ ...record, ...patch }),
      ...('scheduled_start' in patch && { start_missed: false }),
    },
  }),
});

/** An action for this order and all later ones in its series. It passes over any that has started. */
const onward = (name, action) => ({
  ...action,
  allowed: leadsSeries,
  plan: (change) => {
    const result = change.record.status === 'scheduled' ? action.plan(change) : UNCHANGED;
    const mustBeActive = change.values.assignee_ids?.filter(
      (id) => !change.record.assignee_ids.includes(id),
    );
    return isLoss(result)
      ? { ...result, patch: undefined }
      : { ...result, mustBeActive, onward: name };
  },
});

export const workOrders = {
  owner: 'created_by',
  schema: jobSchema.shape({ ticket_id: field.reference() }),
  initial: (values) => ({
    status: 'scheduled',
    number: null,
    due_at: orderDueAt(values),
    started_at: null,
    completed_at: null,
    start_lat: null,
    start_lng: null,
    ticks: [],
    past_assignee_ids: [],
  }),
  readers: [deskStaff, peopleIn('assignee_ids'), personIn('created_by')],
  refersTo: { client_id: 'clients', site_id: 'sites', ticket_id: 'tickets' },
  titleField: 'title',
  entityType: 'work_order',
  isNumbered: true,
  isOpen: (order) => !isFinal(order),
  isFinal,
  keptBy: ({ assignee_ids }) => assignee_ids,
  responsibleFor: ({ assignee_ids }) => assignee_ids,
  actions: {
    move,
    tick,
    locate,
    assign,
    edit,
    editOnward: onward('edit', edit),
    assignOnward: onward('assign', assign),
    cancelOnward: onward('move', {
      ...move,
      schema: object({ status: field.choice(['cancelled']) }),
    }),
  },
};

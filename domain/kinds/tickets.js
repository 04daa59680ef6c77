import { object, string } from 'yup';
import { canMove, editAction, loggedEdit } from '../changes/actions.js';
import { borrowedPhotosOf } from '../files/borrowedPhotos.js';
import { withVouching } from '../guides/vouching.js';
import * as field from '../input/fields.js';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import { isDeskStaff, isManager } from '../people/roles.js';
import { CATEGORIES } from '../reporting/categories.js';
import { suppliesField } from '../reporting/supplies.js';
import { pick, unique } from '../shared/values.js';
import { deskStaff, personIn } from '../records/readers.js';

export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];

const MOVES = {
  open: ['in_progress', 'on_hold', 'resolved'],
  in_progress: ['resolved'],
  on_hold: ['in_progress'],
  resolved: ['closed', 'open'],
  closed: [],
};

export const TICKET_STATUSES = Object.keys(MOVES);
export const UNFINISHED_TICKET_STATUSES = ['open', 'in_progress', 'on_hold'];

const details = object({
  title: field.title(),
  description: field.text(field.LONG_TEXT_LENGTH),
  client_id: field.reference(),
  site_id: field.reference(),
  priority: field.choice(TICKET_PRIORITIES, 'normal'),
  due_at: field.time(),
  // The visit that it was reported from, or complains of.
  order_id: field.reference(),
  supplies: suppliesField,
});
const origin = object({
  category: string().oneOf(Object.keys(CATEGORIES)).nullable().default(null),
});
const assignment = object({ assignee_id: field.reference() });

export const resolutionSchema = object({
  resolution_note: field.text(field.NOTE_LENGTH).required({ key: 'resolutionNote' }),
});

const statusChange = object({
  status: field.choice(TICKET_STATUSES),
  resolution_note: field
    .text(field.NOTE_LENGTH)
    .when('status', { is: 'resolved', then: () => resolutionSchema.fields.resolution_note }),
});

const isFinal = ({ status }) => status === 'closed';
const isInvolved = ({ id }, ticket) => ticket.created_by === id || ticket.assignee_id === id;
const canWorkOn = (person, ticket) => isManager(person) || isInvolved(person, ticket);
const mayEnter = (person, status) => status !== 'closed' || isManager(person);

export const canEditTicket = (person, ticket) => canWorkOn(person, ticket) && !isFinal(ticket);
export const canAssignTicket = (person, ticket) => isManager(person) && !isFinal(ticket);

export const ticketMovesFor = (person, ticket) =>
  canWorkOn(person, ticket) ? MOVES[ticket.status].filter((to) => mayEnter(person, to)) : [];

const effectsOfMove = ({ record, values, at }) => {
  if (values.status === 'resolved') return { ...values, resolved_at: at };
  if (values.status !== 'open') return { status: values.status };
  const reopen_count = record.reopen_count + 1;
  return { status: 'open', resolution_note: null, resolved_at: null, reopen_count };
};

const move = {
  schema: statusChange,
  allowed: (person, ticket, { values }) =>
    canWorkOn(person, ticket) && mayEnter(person, values.status),
  describe: (ticket, input) => ({
    fields: ['status'],
    values: statusChange.validateSync(input),
    // The count tells a stale change from a fresh one after a resolve and a reopen.
    seen: pick(ticket, ['status', 'reopen_count']),
  }),
  plan: (change) => {
    const { record, values, seen } = change;
    const note = values.status === 'resolved' ? values.resolution_note : null;
    if (!canMove(MOVES, seen.status, values.status)) return refused('move');
    if (record.status === values.status && (!note || note === record.resolution_note)) {
      return UNCHANGED;
    }
    if (record.status !== seen.status || record.reopen_count !== seen.reopen_count) {
      return conflict(record, ['status']);
    }
    const activity = { type: 'status', from: record.status, to: values.status, note };
    return applied(effectsOfMove(change), { activity });
  },
};

const assign = editAction({
  schema: assignment,
  allowed: isManager,
  isFinal,
  planFor: ({ assignee_id }, { record }) => {
    const added = [assignee_id].filter(Boolean);
    const removed = [record.assignee_id].filter(Boolean);
    return applied(
      { assignee_id, past_assignee_ids: unique([...record.past_assignee_ids, ...removed]) },
      { activity: { type: 'assigned', added, removed }, mustBeActive: added },
    );
  },
});

const edit = editAction({
  schema: details,
  // Field staff link a ticket only by reporting it from a job of theirs.
  allowed: (person, ticket, { values }) =>
    canWorkOn(person, ticket) && (!values.order_id || isDeskStaff(person)),
  linked: [['client_id', 'site_id']],
  isFinal,
  planFor: (patch, { record }) => {
    const leavesVisit = record.order_id && ('client_id' in patch || 'site_id' in patch);
    return loggedEdit({ ...(leavesVisit && { order_id: null }), ...patch });
  },
});

export const tickets = {
  owner: 'created_by',
  schema: details.concat(assignment).concat(origin),
  initial: () => ({
    status: 'open',
    number: null,
    resolution_note: null,
    resolved_at: null,
    reopen_count: 0,
    past_assignee_ids: [],
  }),
  readers: [deskStaff, personIn('assignee_id'), personIn('created_by')],
  refersTo: { client_id: 'clients', site_id: 'sites', order_id: 'workOrders' },
  titleField: 'title',
  entityType: 'ticket',
  isNumbered: true,
  isSearched: true,
  isOpen: ({ status }) => UNFINISHED_TICKET_STATUSES.includes(status),
  isFinal,
  keptBy: ({ assignee_id, created_by }) => [assignee_id, created_by].filter(Boolean),
  keptPictures: (ticket) => (ticket.resolved_at ? [] : borrowedPhotosOf(ticket)),
  responsibleFor: ({ assignee_id }) => [assignee_id].filter(Boolean),
  actions: withVouching({
    move,
    assign,
    edit,
  }),
};

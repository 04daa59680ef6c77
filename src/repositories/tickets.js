import { UNFINISHED_TICKET_STATUSES } from '#domain/kinds/tickets';
import { isField } from '#domain/people/roles';
import { readableBy } from '#domain/records/registry';
import { ticketFrom } from '#domain/reporting/categories';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';
import { photoOperations } from './photos.js';

const path = 'tickets';
const orderBy = ['created_at', 'desc'];

const involving = ({ id }) => equalTo({ assignee_id: id, created_by: id });

export const ownTickets = (user) => ({
  path,
  orderBy,
  keep: 'ownTickets',
  where: equalTo({ status: UNFINISHED_TICKET_STATUSES }),
  anyOf: involving(user),
});

/** `status` may be "unfinished", and `assignee` may be "nobody". */
export const ticketList = (user, { status, assignee, client, search }) => {
  // With an assignee given, field staff's two ways to see a ticket come down to one.
  const creator =
    isField(user) && assignee !== undefined && assignee !== user.id ? user.id : undefined;
  return {
    ...(assignee === undefined ? readableBy(user, path) : { path }),
    orderBy,
    search,
    where: equalTo({
      status: status === 'unfinished' ? UNFINISHED_TICKET_STATUSES : status,
      assignee_id: assignee === 'nobody' ? null : assignee,
      client_id: client,
      created_by: creator,
    }),
  };
};

export const ticketsAbout = (user, order) => ({
  ...readableBy(user, path),
  orderBy,
  where: equalTo({ order_id: order.id }),
});

export const ticketOperations = {
  create: (context, { photos = [], ...values }) => {
    const create = createOperation(context.user, `${path}/${context.newId()}`, values);
    const ticket = { ...create.values, path: create.path };
    return [create, ...photos.map((photo) => photoOperations.add(context, ticket, photo))];
  },
  report: (context, order, report) => ticketOperations.create(context, ticketFrom(order, report)),
  edit: (context, ticket, values) => [
    changeOperation(ticket, 'edit', values),
    changeOperation(ticket, 'assign', values),
  ],
  assign: (context, ticket, assignee_id) => changeOperation(ticket, 'assign', { assignee_id }),
  move: (context, ticket, status, resolution_note) =>
    changeOperation(ticket, 'move', { status, resolution_note }),
};

import { madeAt } from '../changes/tapTimes.js';
import { wasDone, workedSpanOf } from '../jobs/outcomes.js';
import { titleIn } from '../reporting/categories.js';
import { suppliesOf } from '../reporting/supplies.js';
import { languageSpokenBy, wordingOf } from '../scope/wording.js';
import { tableOf } from './tables.js';

const wordsIn = (language, ticket) => ({
  title: titleIn(language, ticket),
  supplies: suppliesOf(ticket)
    .map((supply) => `${wordingOf(supply, language, 'name')} × ${supply.quantity}`)
    .join('; '),
});

export const ticketTableOf = (tickets, { t, nameOf, placeOf, momentOf, zone }) =>
  tableOf(
    [
      ...['number', 'title', 'description', 'client', 'site', 'status', 'priority', 'assignee'],
      ...['reportedBy', 'reported', 'due', 'resolved', 'resolution_note', 'supplies', 'zone'],
    ],
    tickets.map((ticket) => ({
      ...ticket,
      ...placeOf(ticket),
      ...wordsIn(languageSpokenBy(t), ticket),
      status: t(`common:status.${ticket.status}`),
      priority: t(`common:priorities.${ticket.priority}`),
      assignee: nameOf(ticket.assignee_id),
      reportedBy: nameOf(ticket.created_by),
      reported: momentOf(madeAt(ticket)),
      due: momentOf(ticket.due_at),
      resolved: momentOf(ticket.resolved_at),
      zone,
    })),
    { t },
  );

/** From outlines that have their `lines`. */
export const orderTableOf = (orders, { t, nameOf, placeOf, momentOf, zone }) =>
  tableOf(
    [
      ...['number', 'title', 'client', 'site', 'status', 'reason', 'crew'],
      ...['start', 'end', 'started', 'completed', 'lines', 'lines_done', 'zone'],
    ],
    orders.map((order) => ({
      ...order,
      ...placeOf(order),
      status: t(`common:status.${order.status}`),
      reason:
        order.cancel_reason &&
        t(
          wasDone(order)
            ? 'workOrders:worked.title'
            : `workOrders:cancelReason.${order.cancel_reason}`,
        ),
      crew: order.assignee_ids.map(nameOf).join('; '),
      start: momentOf(order.scheduled_start),
      end: momentOf(order.scheduled_end),
      started: momentOf(workedSpanOf(order).started_at),
      completed: momentOf(workedSpanOf(order).completed_at),
      zone,
    })),
    { t },
  );

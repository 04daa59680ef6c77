import { dueDateMoved, followersOf, newlyAssigned, responsibleFor, takenOff } from './assignees.js';

/** For its assignee, or for the site's supervisor while it has none. */
const toHandler = (event, ticket) => ({
  type: 'ticket_update',
  event,
  to: responsibleFor(ticket),
  toSupervisor: !ticket.assignee_id,
});

export const ticketNews = (before, after) => {
  if (!before) {
    return [after.assignee_id ? newlyAssigned(before, after) : toHandler('unassigned', after)];
  }
  return [
    newlyAssigned(before, after),
    takenOff(before, after),
    before.priority !== 'urgent' && after.priority === 'urgent' && toHandler('urgent', after),
    dueDateMoved(before, after),
  ];
};

/** Whoever assigned a ticket hears that it is resolved, because it is theirs to close. */
export const statusNews = (ticket, status) => {
  const assigner = status === 'resolved' && ticket.assignee_id && ticket.changed_by?.assignee_id;
  return {
    type: 'ticket_update',
    event: `status.${status}`,
    to: [...followersOf(ticket), ...(assigner ? [assigner] : [])],
  };
};

/** Moves that end where they began have passed through a reopening. */
export const hasMoved = (before, after) =>
  before.status !== after.status || before.reopen_count !== after.reopen_count;

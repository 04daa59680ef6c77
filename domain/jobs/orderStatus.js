export const MOVES = {
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

export const ORDER_STATUSES = Object.keys(MOVES);
export const UNFINISHED_ORDER_STATUSES = ['scheduled', 'in_progress'];
export const CANCEL_REASONS = ['missed', 'closed', 'client', 'other'];

export const isFinal = ({ status }) => !UNFINISHED_ORDER_STATUSES.includes(status);

/** The sweep sets the mark. A Start clears it, also one that is still on the phone. */
export const hasMissedStart = (order) =>
  order.start_missed === true && order.status === 'scheduled' && order.visits.length === 0;

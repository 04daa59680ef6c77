import { admins, deskStaff, everyoneIf, personIn } from '../records/readers.js';

// Kinds that phones read, and that never pass through the outbox.

export const activity = { parents: ['tickets', 'workOrders'] };

export const folders = { readers: [deskStaff, everyoneIf('audience', 'field')] };

export const deletionRequests = {
  readers: [admins, personIn('user_id')],
  entityType: 'deletion_request',
};

/** What only desk staff know of a person, under that person's id: `{ payroll_id }`. */
export const personnel = { readers: [deskStaff] };

export const adminLog = { readers: [admins] };

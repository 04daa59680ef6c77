import { deskStaff, personIn } from '../records/readers.js';

// Kinds that only the actions of a work order write. domain/jobs gives their shapes.

export const ticks = { parents: ['workOrders'], thread: { sortedBy: 'created_at' } };

export const visits = { readers: [deskStaff, personIn('user_id')], titleField: 'title' };

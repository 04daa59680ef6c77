import { object } from 'yup';
import { NOTE_LENGTH, requiredText } from '../input/fields.js';

export const comments = {
  parents: ['tickets', 'workOrders'],
  thread: { sortedBy: 'created_at', pageSize: 30 },
  owner: 'author_id',
  schema: object({ body: requiredText(NOTE_LENGTH) }),
};

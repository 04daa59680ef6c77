import { object } from 'yup';
import { deleteAction, editAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { applied } from '../changes/outcomes.js';
import { personIn } from '../records/readers.js';

export const TASK_PRIORITIES = ['low', 'normal', 'high'];

const details = object({
  title: field.title(),
  notes: field.text(field.NOTE_LENGTH),
  due_at: field.time(),
  priority: field.choice(TASK_PRIORITIES, 'normal'),
});

const isOwner = (person, task) => task.owner_id === person.id;

export const tasks = {
  owner: 'owner_id',
  schema: details,
  initial: () => ({ done: false, done_at: null }),
  readers: [personIn('owner_id')],
  titleField: 'title',
  entityType: 'task',
  isOpen: ({ done }) => done === false,
  responsibleFor: ({ owner_id }) => [owner_id],
  actions: {
    edit: editAction({ schema: details, allowed: isOwner }),
    finish: editAction({
      schema: object({ done: field.flag() }),
      allowed: isOwner,
      planFor: ({ done }, { at }) => applied({ done, done_at: done ? at : null }),
    }),
    delete: deleteAction({ allowed: isOwner, kept: ['owner_id'] }),
  },
};

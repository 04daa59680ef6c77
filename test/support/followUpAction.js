import { object } from 'yup';
import { applied } from '../../domain/changes/outcomes.js';
import { creating, updating } from '../../domain/changes/writes.js';
import { title } from '../../domain/input/fields.js';
import { KINDS, newRecordFields } from '../../domain/records/registry.js';

/**
 * Gives tickets, in this process, an action that uses all that an action may do. It finishes its
 * user's open tasks and makes a new one, whose notes say how many there were.
 */
export const addFollowUpAction = () => {
  KINDS.get('tickets').actions.followUp = {
    schema: object({ title: title() }),
    allowed: () => true,
    describe: (ticket, values) => ({ fields: ['follow-up'], values, seen: {} }),
    reads: ({ actor }) => ({ own: { path: 'tasks', where: { owner_id: actor.id } } }),
    plan: ({ id, values, related: { own }, actor }) => {
      if (values.title === 'Crash') throw new Error('A fault in an action.');
      const open = own.filter(({ done }) => !done);
      const path = `tasks/${id}`;
      const task = newRecordFields(path, { ...values, notes: `After ${open.length}` }, actor);
      const finished = open.map((each) => updating(each.path, { done: true }));
      return applied({ priority: 'high' }, { writes: [...finished, creating(path, task)] });
    },
  };
};

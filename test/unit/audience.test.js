import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listenersOf, newsOf } from '../../domain/notifications/audience.js';
import { aTicket, anOrder, cleaner, clerk, personWith, supervisor } from '../support/records.js';

const people = [
  cleaner,
  supervisor,
  clerk,
  personWith('field', 'mate'),
  { ...personWith('supervisor', 'gone'), active: false },
];

const heard = (write) =>
  Object.fromEntries(
    listenersOf({ record: write.after, ...newsOf(write) }, people).map(
      ({ person, heard: { type, event } }) => [person.id, `${type} ${event}`],
    ),
  );
const after = (before, patch) => heard({ before, after: { ...before, ...patch } });

const rfp = {
  path: 'rfps/r',
  stage: 'preparing',
  due_at: 5000,
  owner_id: 'office',
  created_by: 'supervisor',
};

const CASES = {
  'nothing is said before the number': [heard({ after: aTicket({ number: null }) }), {}],
  'the write that sets the number tells the assignee': [
    after(aTicket({ number: null }), { number: 7 }),
    { field: 'assignment assigned' },
  ],
  'reassigning tells the new assignee and the old': [
    after(aTicket(), { assignee_id: 'mate', updated_by: 'supervisor' }),
    { mate: 'assignment assigned', field: 'assignment removed' },
  ],
  'assigning oneself tells nobody': [
    after(aTicket({ assignee_id: null }), { assignee_id: 'supervisor', updated_by: 'supervisor' }),
    {},
  ],
  'a status change tells the creator and not the actor': [
    heard({ after: aTicket(), move: { to: 'resolved', actor_id: 'field' } }),
    { supervisor: 'ticket_update status.resolved' },
  ],
  'someone inactive hears nothing': [heard({ after: aTicket({ assignee_id: 'gone' }) }), {}],
  'an assignee hears that the due date is gone': [
    after(aTicket({ due_at: 5000 }), { due_at: null }),
    { field: 'assignment undated' },
  ],
  'an RFP’s owner hears of a new date': [
    after(rfp, { due_at: 9000 }),
    { office: 'assignment newDueDate' },
  ],
  'an RFP’s owner hears that it is withdrawn': [
    after(rfp, { stage: 'withdrawn' }),
    { office: 'assignment cancelled' },
  ],
  'an owner who became field staff hears nothing of the RFP': [
    after({ ...rfp, owner_id: 'field' }, { owner_id: 'office' }),
    { office: 'assignment assigned' },
  ],
  'a comment tells creator and assignee': [
    heard({ after: aTicket(), comment: { author_id: 'office' } }),
    { field: 'ticket_update commented', supervisor: 'ticket_update commented' },
  ],
  'the server’s own stamps are no news': [after(aTicket(), { order_ids: ['o'] }), {}],
  'a crew hears of being added or removed, once each': [
    after(anOrder(), { assignee_ids: ['mate'], scheduled_start: 5, updated_by: 'supervisor' }),
    { field: 'assignment removed', mate: 'assignment assigned' },
  ],
  'a crew hears of rescheduling': [
    after(anOrder(), { scheduled_end: 5000, updated_by: 'supervisor' }),
    { field: 'assignment rescheduled' },
  ],
  'a crew hears of cancellation': [
    after(anOrder(), { status: 'cancelled', updated_by: 'supervisor' }),
    { field: 'assignment cancelled' },
  ],
  'a crew hears of a move to another building': [
    after(anOrder(), { site_id: 'annex' }),
    { field: 'assignment relocated' },
  ],
  'someone taken off in the batch that cancels a job still hears': [
    after(anOrder(), { status: 'cancelled', assignee_ids: ['mate'] }),
    { field: 'assignment cancelled' },
  ],
};

for (const [name, [actual, expected]] of Object.entries(CASES))
  test(name, () => assert.deepEqual(actual, expected));

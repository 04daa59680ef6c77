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
    listenersOf(newsOf(write), people).map(({ person, heard: { type, event } }) => [
      person.id,
      `${type} ${event}`,
    ]),
  );
const after = (before, patch) => heard({ before, after: { ...before, ...patch } });

const CASES = {
  'nothing is said before the number': [heard({ after: aTicket({ number: null }) }), {}],
  'the write that sets the number tells the assignee': [
    after(aTicket({ number: null }), { number: 7 }),
    { field: 'assignment assigned' },
  ],
  'a new unassigned ticket tells active supervisors': [
    after(aTicket({ number: null, assignee_id: null, created_by: 'field' }), { number: 7 }),
    { supervisor: 'ticket_update unassigned' },
  ],
  'reassigning tells only the new assignee': [
    after(aTicket(), { assignee_id: 'mate', updated_by: 'supervisor' }),
    { mate: 'assignment assigned' },
  ],
  'assigning oneself tells nobody': [
    after(aTicket(), { assignee_id: 'supervisor', updated_by: 'supervisor' }),
    {},
  ],
  'a status change tells the creator and not the actor': [
    after(aTicket(), { status: 'resolved', updated_by: 'field' }),
    { supervisor: 'ticket_update status.resolved' },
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
};

for (const [name, [actual, expected]] of Object.entries(CASES))
  test(name, () => assert.deepEqual(actual, expected));

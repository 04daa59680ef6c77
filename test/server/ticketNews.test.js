import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { describeChange } from '../../domain/changes/judging.js';
import { applyChanges } from '../../functions/src/changes/applyChanges.js';
import { reactToWrite } from '../../functions/src/records/reactions.js';
import { batchOf, changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger, change } = openDirectServer('demo-ticket-news');
const RESOLVED = { status: 'resolved', resolution_note: 'New washer' };

let [rosa, linh, dana] = [];
beforeEach(async () => {
  await company.reset();
  [rosa, linh, dana] = await Promise.all([
    company.person('field', { full_name: 'Rosa' }),
    company.person('field', { full_name: 'Linh' }),
    company.person('supervisor', { full_name: 'Dana' }),
  ]);
});

const heardBy = async (person) =>
  (await company.notificationsOf(person))
    .sort((a, b) => a.created_at - b.created_at)
    .map(({ body }) => body);

const act = async (actor, { path }, action, input) => {
  const before = await company.read(path);
  assert.equal((await changeOn(server, actor, before, action, input)).outcome, 'applied');
  await trigger(before, before);
};

const resolveAndReopen = async ({ path }) => {
  const before = await company.read(path);
  const moves = [
    describeChange(before, 'move', RESOLVED),
    describeChange({ ...before, ...RESOLVED }, 'move', { status: 'open' }),
  ];
  await applyChanges(server, batchOf(linh, moves), linh);
  return { before, after: await company.read(path) };
};
const BOTH_MOVES = ['Linh resolved it: New washer', 'Linh reopened it'];

test('whoever assigned a ticket hears that it is resolved, and its closing quotes nobody', async () => {
  const ticket = await company.ticket(rosa);
  await act(dana, ticket, 'assign', { assignee_id: linh.id });
  await act(linh, ticket, 'move', { status: 'in_progress' });
  await act(linh, ticket, 'move', RESOLVED);
  await act(dana, ticket, 'move', { status: 'closed' });
  assert.deepEqual(await heardBy(dana), ['Linh resolved it: New washer']);
  assert.deepEqual(await heardBy(linh), ['Dana assigned this to you', 'Dana closed it']);
  assert.deepEqual(await heardBy(rosa), [
    'Linh started work on it',
    'Linh resolved it: New washer',
    'Dana closed it',
  ]);
});

test('each move of a batch is told once and in order, though its triggers come late and twice', async () => {
  const ticket = await company.ticket(rosa, { assignee_id: linh.id });
  const [first, second] = [await resolveAndReopen(ticket), await resolveAndReopen(ticket)];
  await reactToWrite(server, first);
  assert.deepEqual(await heardBy(rosa), BOTH_MOVES);
  for (const write of [second, first, second]) await reactToWrite(server, write);
  assert.deepEqual(await heardBy(rosa), [...BOTH_MOVES, ...BOTH_MOVES]);
  assert.deepEqual(await heardBy(linh), []);
});

test('moves made before a ticket has its number are told once it has one', async () => {
  const ticket = await company.ticket(rosa, { assignee_id: linh.id, number: null });
  await reactToWrite(server, await resolveAndReopen(ticket));
  assert.deepEqual(await heardBy(rosa), []);
  await change(ticket, { number: 9 });
  assert.deepEqual(await heardBy(rosa), BOTH_MOVES);
});

test('an assignee hears that a ticket is made urgent, is given a date, or is taken off them', async () => {
  const ticket = await company.ticket(dana, { assignee_id: linh.id });
  await act(dana, ticket, 'edit', { priority: 'urgent' });
  await act(dana, ticket, 'edit', { due_at: Date.parse('2031-03-04T15:00-06:00') });
  await act(dana, ticket, 'assign', { assignee_id: rosa.id });
  assert.deepEqual(
    (await heardBy(linh)).map((body) => body.replace(/\s/g, ' ')),
    [
      'Dana made it urgent',
      'Dana changed the due date to Tue, Mar 4, 3:00 PM',
      'Dana took you off this ticket',
    ],
  );
});

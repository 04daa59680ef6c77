import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryOf } from '../../domain/board/board.js';
import { canMarkChecked } from '../../domain/board/checking.js';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { openJob } from '../support/job.js';
import { cleaner, clerk, supervisor } from '../support/records.js';

const START = Date.parse('2027-01-11T18:00-06:00');
const NOW = START + HOUR;
const entryFor = (order) => entryOf(order, { sites: new Map() }, NOW);
const shown = (order) => [
  entryFor(order).state,
  ...entryFor(order).findings.map(({ name }) => name),
];

const hurriedJob = (assignee_ids) => {
  const job = openJob({
    ...{ scheduled_start: START, scheduled_end: START + 2 * HOUR },
    ...{ assignee_ids, checklist: 'Mop\nDust', ticket_ids: ['leak'] },
  });
  job.tap(cleaner, START, 'start');
  job.tap(cleaner, START + 10 * MINUTE, 'complete', [{ path: 'workOrders/one/photos/p' }]);
  return job;
};

test('a job that is marked as checked is done, until there is more to look at', () => {
  const job = hurriedJob([cleaner.id]);
  const { findings } = entryFor(job.order());
  assert.deepEqual(shown(job.order()), ['toCheck', 'short', 'unticked', 'ticket']);
  assert.deepEqual(
    [cleaner, clerk, supervisor, supervisor].map(
      (who) => job.tap(who, NOW, 'markChecked', findings).outcome,
    ),
    ['refused', 'refused', 'applied', 'unchanged'],
  );
  assert.deepEqual(shown(job.order()), ['done']);

  job.tap(cleaner, START, 'tick', job.checklist().tasks[0]);
  assert.deepEqual(shown(job.order()), ['done']);
  assert.deepEqual(shown({ ...job.order(), ticket_ids: ['leak', 'complaint'] }), [
    'toCheck',
    'ticket',
  ]);
});

test('only the tickets that came after a check are new, even if an earlier one was unlinked', () => {
  const job = hurriedJob([cleaner.id]);
  job.tap(supervisor, NOW, 'markChecked', entryFor(job.order()).findings);
  const newAmong = (...ticket_ids) => entryFor({ ...job.order(), ticket_ids }).findings[0]?.count;
  assert.equal(newAmong('leak', 'complaint'), 1);
  assert.equal(newAmong('leak', 'complaint', 'light'), 2);
  assert.equal(newAmong('complaint'), 1);
});

test('a checked job comes back when more of its lines are unticked than were seen', () => {
  const job = hurriedJob([cleaner.id]);
  const check = () => job.tap(supervisor, NOW, 'markChecked', entryFor(job.order()).findings);
  job.tap(cleaner, NOW, 'tick', job.checklist().tasks[0]);
  check();
  job.tap(cleaner, NOW, 'untick', job.checklist().tasks[0]);
  assert.deepEqual(shown(job.order()), ['toCheck', 'unticked']);
  assert.equal(entryFor(job.order()).findings[0].count, 2);
  check();
  assert.deepEqual(shown(job.order()), ['done']);
});

test('a check is taken back with no signal, and both are logged', () => {
  const job = hurriedJob([cleaner.id]);
  const [before, phone] = [shown(job.order()), job.offline()];
  phone.tap(supervisor, NOW, 'markChecked', entryFor(phone.order()).findings);
  phone.tap(supervisor, NOW, 'unmarkChecked');
  assert.deepEqual(shown(phone.order()), before);
  assert.deepEqual(
    job.receive(phone).map(({ activity }) => activity.type),
    ['checked', 'unchecked'],
  );
  assert.deepEqual(shown(job.order()), before);
});

test('undoing one check leaves another standing, and is for supervisors', () => {
  const job = hurriedJob([cleaner.id]);
  const [earlier, ...slip] = entryFor(job.order()).findings;
  job.tap(supervisor, NOW, 'markChecked', [earlier]);
  job.tap(supervisor, NOW, 'markChecked', slip);
  assert.deepEqual(
    [cleaner, clerk, supervisor, supervisor].map(
      (who) => job.tap(who, NOW, 'unmarkChecked', slip).outcome,
    ),
    ['refused', 'refused', 'applied', 'unchanged'],
  );
  assert.deepEqual(shown(job.order()), ['toCheck', 'unticked', 'ticket']);
});

test('flagged times stay to check, because payroll waits for them', () => {
  const job = hurriedJob([cleaner.id, 'absent']);
  assert.equal(canMarkChecked(entryFor(job.order())), true);
  job.tap(supervisor, NOW, 'markChecked', entryFor(job.order()).findings);
  assert.deepEqual(shown(job.order()), ['toCheck', 'flagged']);
  assert.equal(canMarkChecked(entryFor(job.order())), false);
  assert.ok(shown({ ...job.order(), checked_findings: ['flagged'] }).includes('flagged'));
});

test('a job that is still open cannot be checked away', () => {
  const job = openJob({ scheduled_start: START });
  job.tap(cleaner, START, 'start');
  const order = { ...job.order(), status: 'scheduled', started_at: null };
  assert.equal(canMarkChecked(entryFor(order)), false);
  // It was checked while its site was closed, and the closure has been removed since.
  assert.deepEqual(shown({ ...order, checked_findings: ['workedAnyway'] }), [
    'toCheck',
    'workedAnyway',
  ]);
});

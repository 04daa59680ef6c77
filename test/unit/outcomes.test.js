import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boardOf } from '../../domain/board/board.js';
import { orderTableOf, ticketTableOf } from '../../domain/exports/jobs.js';
import { TALLIED_FROM, tallyByBuilding } from '../../domain/hours/buildings.js';
import { pick } from '../../domain/shared/values.js';
import { DAY, HOUR, MINUTE } from '../../domain/time/durations.js';
import { describeRealTimes } from '../../src/i18n/describeBoard.js';
import { openJob } from '../support/job.js';
import { aTicket, anOrder, cleaner, supervisor } from '../support/records.js';
import { reportContextIn } from '../support/reports.js';

const START = Date.parse('2027-01-11T18:00-06:00');
const [END, NOW] = [START + 2 * HOUR, START + DAY];
const PHOTOS = [{ path: 'workOrders/one/photos/p' }];
const SHIFT = { scheduled_start: START, scheduled_end: END, assignee_ids: [cleaner.id] };

const tallyOf = (order) => tallyByBuilding([pick(order, TALLIED_FROM)], NOW)[0];
const boardWith = (order) => boardOf([order], { sites: new Map() }, NOW);
const exported = (tableOf, record) => {
  const sheet = { ...reportContextIn('en'), placeOf: () => ({}), momentOf: (time) => time };
  const [headings, cells] = tableOf([record], sheet);
  return Object.fromEntries(headings.map((heading, at) => [heading, cells[at]]));
};
const correct = (job, times) => {
  const [{ id, user_id }] = job.order().visits;
  job.tap(supervisor, NOW, 'correctVisit', {
    visit_id: id,
    user_id,
    reason: 'Asked her',
    ...times,
  });
};

test('a job that was closed as missed counts as done once a supervisor passes its time', () => {
  const job = openJob(SHIFT);
  const phone = job.offline();
  phone.tap(cleaner, START, 'start');
  phone.tap(cleaner, END, 'complete', PHOTOS);
  job.tap(supervisor, END + HOUR, 'cancel', 'missed');
  job.receive(phone);
  const counts = () => ({
    ...pick(tallyOf(job.order()), ['done', 'missed']),
    onBoard: boardWith(job.order()).done,
  });
  assert.deepEqual(counts(), { done: 0, missed: 1, onBoard: 0 });

  job.tap(supervisor, NOW, 'acceptVisit', job.order().visits[0]);
  assert.deepEqual(counts(), { done: 1, missed: 0, onBoard: 1 });
  assert.equal(boardWith(job.order()).entries[0].state, 'done');
  const { Status, Reason, Started, Completed } = exported(orderTableOf, job.order());
  assert.deepEqual([Status, Reason], ['Cancelled', 'Work was done']);
  assert.deepEqual([Started, Completed], [START, END]);

  correct(job, { arrived_at: START, left_at: START + 15 * MINUTE });
  assert.deepEqual(counts(), { done: 0, missed: 1, onBoard: 0 });
});

test('a job that was seen to start, and was cancelled as missed all the same, stays missed', () => {
  const job = openJob(SHIFT);
  job.tap(cleaner, START, 'start');
  job.tap(supervisor, END + HOUR, 'cancel', 'missed');
  correct(job, { arrived_at: START, left_at: END });
  assert.deepEqual(pick(tallyOf(job.order()), ['done', 'missed']), { done: 0, missed: 1 });
});

test('the Board and the export go by a job’s corrected times', () => {
  const job = openJob(SHIFT);
  job.tap(cleaner, END - MINUTE, 'start');
  job.tap(cleaner, END, 'complete', PHOTOS);
  assert.equal(boardWith(job.order()).entries[0].state, 'toCheck');

  correct(job, { arrived_at: START, left_at: END });
  assert.equal(boardWith(job.order()).entries[0].state, 'done');
  assert.deepEqual(describeRealTimes(null, { hours: Object.values }, job.order()), [START, END]);
  assert.deepEqual(pick(exported(orderTableOf, job.order()), ['Started', 'Completed']), {
    Started: START,
    Completed: END,
  });
});

test('a job that was left unfinished, and is completed days later, ended when its crew left', () => {
  const job = openJob(SHIFT);
  const left = START + 20 * MINUTE;
  job.tap(cleaner, START, 'start');
  job.tap(cleaner, left, 'leave');
  job.tap(supervisor, NOW, 'complete', PHOTOS);
  assert.deepEqual(boardWith(job.order()).entries[0].findings, [
    { name: 'short', took: 20 * MINUTE, planned: 2 * HOUR },
  ]);
  assert.equal(exported(orderTableOf, job.order()).Completed, left);
});

test('a ticket that waited for a signal is exported with the time that it was written', () => {
  const ticket = aTicket({ tapped_at: START, sent_at: END, created_at: END });
  assert.equal(exported(ticketTableOf, ticket).Reported, START);
});

test('a crew of two is planned as two, whoever stands in', () => {
  for (const stand_in_id of ['sam', 'ben', null]) {
    const order = anOrder({
      ...{ ...SHIFT, usual_ids: ['ana', 'ben'], covers: [{ user_id: 'ana', stand_in_id }] },
      assignee_ids: stand_in_id === 'sam' ? ['ben', 'sam'] : ['ben'],
    });
    assert.equal(tallyOf(order).planned, 4 * HOUR, stand_in_id);
  }
});

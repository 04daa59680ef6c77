import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { aFile, aTicket, anOrder, cleaner, clerk, supervisor } from '../support/records.js';

/** Judges a change made while looking at `seen`, after `meanwhile` happened on the server. */
const judge = (seen, action, input, meanwhile = {}, actor = cleaner) =>
  judgeChange(describeChange(seen, action, input), {
    record: { ...seen, ...meanwhile },
    actor,
    at: 500,
  });

test('edits to different fields both stand, and only the contested field is lost', () => {
  assert.deepEqual(judge(aTicket(), 'edit', { title: 'Mine' }, { priority: 'low' }).patch, {
    title: 'Mine',
  });
  const { outcome, fields, by, patch } = judge(
    aTicket(),
    'edit',
    { title: 'Mine', priority: 'high' },
    { title: 'Theirs', changed_by: { title: 'dana' } },
  );
  assert.deepEqual(
    { outcome, fields, by, patch },
    { outcome: 'conflict', fields: ['title'], by: 'dana', patch: { priority: 'high' } },
  );
});

test('asking for what the server already holds is success', () => {
  assert.equal(judge(aTicket(), 'edit', { title: 'Same' }, { title: 'Same' }).outcome, 'unchanged');
});

test('a site is not set under a client that has since changed', () => {
  assert.equal(
    judge(aTicket({ client_id: 'a' }), 'edit', { site_id: 'of-a' }, { client_id: 'b' }).patch,
    undefined,
  );
});

test('two edits that would end an order before it starts do not both stand', () => {
  const order = anOrder({ scheduled_end: 9000 });
  assert.equal(
    judge(order, 'edit', { scheduled_end: 2000 }, { scheduled_start: 5000 }, supervisor).reason,
    'invalid',
  );
});

test('a stale resolve loses after a resolve and a reopen, and so does a second note', () => {
  const resolve = { status: 'resolved', resolution_note: 'Mine' };
  assert.equal(judge(aTicket(), 'move', resolve, { reopen_count: 1 }).outcome, 'conflict');
  assert.equal(
    judge(aTicket(), 'move', resolve, { ...resolve, resolution_note: 'Theirs' }).outcome,
    'conflict',
  );
  assert.equal(judge(aTicket(), 'move', resolve, resolve).outcome, 'unchanged');
});

test('a Start that a crewmate has passed is success, and the earliest time stays', () => {
  const start = (started_at) =>
    judge(anOrder(), 'move', { status: 'in_progress' }, { status: 'completed', started_at });
  assert.equal(start(400).outcome, 'unchanged');
  assert.deepEqual(start(600).patch, { started_at: 500 });
});

test('coordinates fill empty fields and never conflict', () => {
  const locate = (meanwhile) =>
    judge(anOrder({ started_at: 1 }), 'locate', { start_lat: 41, start_lng: -87 }, meanwhile);
  assert.equal(locate().patch.start_lat, 41);
  assert.equal(locate({ start_lat: 0 }).outcome, 'unchanged');
});

test('ticks merge, tell equal lines apart, and survive an edit to another line', () => {
  const order = anOrder({ checklist: '- Mop\n\nDust\r\nMop' });
  const { patch } = judge(
    order,
    'tick',
    { key: '2:Mop', done: true },
    { ticks: [{ key: '1:Dust', by: 'mate', at: 1 }] },
  );
  const tickers = (checklist) => checklistOf({ ...patch, checklist }).map(({ tick }) => tick?.by);
  assert.deepEqual(tickers(order.checklist), [undefined, 'mate', 'field']);
  assert.deepEqual(tickers('Mop\nPolish\nMop'), [undefined, undefined, 'field']);
});

test('a tick lands after its author was taken off a completed job', () => {
  const meanwhile = { status: 'completed', assignee_ids: [], past_assignee_ids: [cleaner.id] };
  assert.equal(
    judge(anOrder({ checklist: 'Mop' }), 'tick', { key: '1:Mop', done: true }, meanwhile).outcome,
    'applied',
  );
});

test('an RFP’s file cannot be shown to field staff, nor their own upload hidden', () => {
  assert.equal(
    judge(aFile({ rfp_id: 'r' }), 'edit', { field_visible: true }, {}, clerk).reason,
    'invalid',
  );
  assert.equal(
    judge(aFile({ from_field: true }), 'edit', { field_visible: false }, {}, clerk).reason,
    'invalid',
  );
  assert.equal(judge(aFile(), 'edit', { field_visible: false }, {}, clerk).outcome, 'applied');
});

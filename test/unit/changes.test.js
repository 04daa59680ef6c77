import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { aTicket, anOrder, cleaner } from '../support/records.js';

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
    judge(anOrder(), 'move', { status: 'in_progress' }, { status: 'in_progress', started_at });
  assert.deepEqual([start(400).outcome, start(400).patch.started_at], ['applied', undefined]);
  assert.equal(start(600).patch.started_at, 500);
});

test('coordinates fill empty fields and never conflict', () => {
  const locate = (meanwhile) =>
    judge(anOrder({ started_at: 1 }), 'locate', { start_lat: 41, start_lng: -87 }, meanwhile);
  assert.equal(locate().patch.start_lat, 41);
  assert.equal(locate({ start_lat: 0 }).outcome, 'unchanged');
});

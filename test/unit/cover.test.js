import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeChange } from '../../domain/changes/judging.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { seriesAfter } from '../../domain/schedule/impact.js';
import { jobsIn } from '../../domain/schedule/jobs.js';
import { ruleOn } from '../../domain/schedule/rules.js';
import { scheduleOf } from '../../domain/schedule/schedule.js';
import { spanFrom } from '../../domain/schedule/spans.js';
import { momentIn } from '../../domain/time/zones.js';
import { irregularOrders } from '../../src/repositories/schedule.js';
import { orderOperations } from '../../src/repositories/workOrders.js';
import { changeOperation } from '../../src/sync/outbox/operations.js';
import { listView } from '../../src/sync/views.js';
import { LEAST_INPUT, anOrder, personWith, supervisor } from '../support/records.js';

const zone = 'America/Chicago';
const january = (date) => `2027-01-${date}`;
const now = momentIn(zone, january(11), '18:00');
const rule = { repeat: 'daily', scheduled_start: now, assignee_ids: ['ana', 'mate'] };
const nightly = {
  ...newRecordFields('series/s', { ...LEAST_INPUT.series, ...rule }, supervisor),
  id: 's',
  path: 'series/s',
};

/** The crews of the 11th, 15th and 20th, once each `[date, ...crew]` has been set in turn. */
const crewsAfter = (...changes) => {
  const series = changes.reduce(
    (record, [date, ...assignee_ids]) =>
      seriesAfter(supervisor, record, 'edit', { from: january(date), assignee_ids }),
    nightly,
  );
  return [11, 15, 20].map((date) => ruleOn(series, january(date)).assignee_ids.join(' '));
};

test('replacing someone from an earlier day replaces their planned successor, so that two do not come', () => {
  const [ben, cal, dot] = ['ben', 'cal', 'dot'].map((id) => [id, 'mate']);
  assert.deepEqual(crewsAfter([20, ...ben], [15, ...cal]), ['ana mate', 'cal mate', 'cal mate']);
  assert.deepEqual(crewsAfter([20, ...ben], [15, ...ben]), ['ana mate', 'ben mate', 'ben mate']);
  assert.deepEqual(crewsAfter([20, ...ben], [15, ...cal], [11, ...dot]), Array(3).fill('dot mate'));
});

test('taking someone off sooner, or changing their crewmate, keeps their planned successor', () => {
  const planned = [20, 'ben', 'mate'];
  assert.deepEqual(crewsAfter(planned, [15, 'mate']), ['ana mate', 'mate', 'ben mate']);
  assert.deepEqual(crewsAfter(planned, [15, 'ana', 'cal']), ['ana mate', 'ana cal', 'ben cal']);
});

test('cover shows before it is sent, on an order that the phone has never held', () => {
  const span = spanFrom(january(15), 1);
  const records = [
    { ...nightly, assignee_ids: ['ana'], made_days: [span.first_day] },
    { id: 'x', path: 'absences/x', user_id: 'ana', covers: {}, created_at: 1, ...span },
    ...['ana', 'ben'].map((id) => personWith('field', id)),
  ];
  const schedule = scheduleOf(records, { zone, now });
  const [job] = jobsIn(span, [], schedule);
  const operation = { ...orderOperations.cover({}, job, ['ana'], 'ben'), tapped_at: now };
  const orders = listView({
    spec: irregularOrders(january(11), zone),
    held: new Map(),
    pending: new Map([[job.path, [operation]]]),
    actor: supervisor,
  });
  assert.deepEqual(
    [job, ...jobsIn(span, orders, schedule)].map((each) => [each.needsCover, each.assignee_ids]),
    [
      [true, []],
      [false, ['ben']],
    ],
  );
});

/** The outcomes of changes that were all made on one version of an order, and then its crew. */
const raceOn = (order, ...operations) => {
  let record = order;
  const outcomes = operations.map((operation) => {
    const { outcome, patch } = judgeChange(operation, { record, actor: supervisor, at: now });
    record = { ...record, ...patch };
    return outcome;
  });
  return [...outcomes, record.assignee_ids.join(' ')];
};
const coverBy = (id, order, missing = 'ana') => orderOperations.cover({}, order, [missing], id);
const awayFrom = (...ids) =>
  anOrder({
    assignee_ids: ['mate'],
    usual_ids: [...ids, 'mate'],
    covers: ids.map((user_id) => ({ user_id, stand_in_id: null })),
  });
const declined = anOrder({ assignee_ids: ['ana', 'mate'], declined_ids: ['ana'] });

test('of two stand-ins found for one person at once, only the first comes', () => {
  for (const order of [awayFrom('ana'), declined]) {
    const [ben, cal] = ['ben', 'cal'].map((id) => coverBy(id, order));
    assert.deepEqual(raceOn(order, ben, cal), ['applied', 'conflict', 'mate ben']);
    assert.deepEqual(raceOn(order, ben, ben), ['applied', 'unchanged', 'mate ben']);
  }
});

test('cover stands beside an addition to the crew, and beside cover for someone else', () => {
  const addition = changeOperation(declined, 'assign', { assignee_ids: ['ana', 'mate', 'cal'] });
  const cover = coverBy('ben', declined);
  assert.deepEqual(raceOn(declined, addition, cover), ['applied', 'applied', 'mate cal ben']);
  assert.deepEqual(raceOn(declined, cover, addition), ['applied', 'applied', 'mate ben cal']);
  const short = awayFrom('ana', 'dot');
  assert.deepEqual(raceOn(short, coverBy('ben', short), coverBy('cal', short, 'dot')), [
    'applied',
    'applied',
    'mate ben cal',
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { nextChanceFor } from '../../domain/inspections/building.js';
import { standingOf } from '../../domain/inspections/followUps.js';
import {
  averageOf,
  countedResults,
  keptResults,
  overallTrendOf,
  rankSites,
  resultOf,
  tallyOf,
} from '../../domain/inspections/scores.js';
import {
  areasFrom,
  inspectionFingerprints,
  withRestPassed,
} from '../../domain/inspections/sheet.js';
import { scheduleOf } from '../../domain/schedule/schedule.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { inspectionReport } from '../../src/reports/inspectionReport.js';
import { anInspection, areaRated, signatureOver, times } from '../support/inspections.js';
import { aTicket, anOrder, cleaner, clerk, personWith, supervisor } from '../support/records.js';
import { reportContextIn } from '../support/reports.js';

const scoreOf = (...ratings) => tallyOf([areaRated(ratings.flat())]).score;
const reportOf = (inspection, photos = []) =>
  inspectionReport({ ...reportContextIn('en'), inspection, photos });

test('7 passed, 3 failed and 5 not applicable is 70%, and all not applicable is no score', () => {
  const mixed = [...times(7, 'pass'), ...times(3, 'fail'), ...times(5, 'na')];
  assert.equal(scoreOf(mixed), 70);
  assert.equal(scoreOf(times(5, 'na')), null);
  assert.match(reportOf(anInspection(mixed)), />70%</);
  assert.match(reportOf(anInspection(times(5, 'na'))), /No score/);
  assert.doesNotMatch(reportOf(anInspection(times(5, 'na'))), />(\d+|NaN|null)%</);
});

test('a line that nobody rated is no pass, and rounding hides no failure', () => {
  assert.equal(scoreOf('pass', 'fail', times(8, null)), 50);
  assert.equal(scoreOf(times(3, null)), null);
  assert.equal(scoreOf('fail'), 0);
  assert.equal(scoreOf(times(299, 'pass'), 'fail'), 99);
  assert.equal(averageOf([100, 100, 99].map((score) => ({ score }))), 99);
});

test('passing an area keeps what was rated in it', () => {
  const { lines } = withRestPassed(areaRated(['fail', null, 'na']));
  assert.deepEqual(
    lines.map(({ rating }) => rating),
    ['fail', 'pass', 'na'],
  );
});

test('a scope’s headings become areas', () => {
  const checklist =
    'Lock up\nFloor 2:\nRestrooms:\nMop\nRefill\nKitchen:\nWipe\nKitchen:\nWipe\nRoof:';
  assert.deepEqual(
    areasFrom(anOrder({ checklist })).map(({ text, lines }) => [text, lines.length]),
    [
      ['Nightly clean', 1],
      ['Floor 2 · Restrooms', 2],
      ['Kitchen', 1],
    ],
  );
});

test('buildings rank by their latest score, or by how long they have waited', () => {
  const sites = ['never', 'old', 'low'].map((id) => ({ id }));
  const results = new Map([
    [
      'old',
      [
        { id: 'a', at: 1, score: 10 },
        { id: 'b', at: 2, score: 95 },
      ],
    ],
    [
      'low',
      [
        { id: 'c', at: 3, score: 0 },
        { id: 'd', at: 4, score: null },
      ],
    ],
  ]);
  const idsBy = (ranking) => rankSites(sites, results, ranking).map(({ id }) => id);
  assert.deepEqual(idsBy('lowest'), ['low', 'old', 'never']);
  assert.deepEqual(idsBy('longest'), ['never', 'old', 'low']);
});

test('a client’s trend averages each month of the company’s zone', () => {
  const results = [
    ['01-05T10:00', 80],
    ['01-31T23:00', 90],
    ['02-02T10:00', null],
    ['02-03T10:00', 100],
  ].map(([when, score]) => ({ id: when, at: Date.parse(`2027-${when}-06:00`), score }));
  assert.deepEqual(overallTrendOf(results, 'America/Chicago'), [
    { when: '2027-01', score: 85 },
    { when: '2027-02', score: 100 },
  ]);
});

const followUp = (actor, record, input) => {
  const usual = { kind: 'tickets', line_ids: ['0-0', '0-1'], title: 'Fix', scheduled_start: 5 };
  const change = { id: 'x', ...describeChange(record, 'followUp', { ...usual, ...input }) };
  const related = { photos: [], 'person field': cleaner };
  return judgeChange(change, { record, actor, related, at: 2 });
};

test('only failures that nobody is seeing to are followed up', () => {
  const open = { line_id: '0-0', job: 'tickets/t', state: 'open', fixed_at: null };
  const outcomeWith = (ratings, follow_ups) => {
    const { outcome, writes = [] } = followUp(supervisor, anInspection(ratings, { follow_ups }));
    return [outcome, ...writes.map(({ path }) => path)];
  };
  assert.deepEqual(outcomeWith(['fail', 'fail'], [open]), ['applied', 'tickets/x-0-1']);
  assert.deepEqual(outcomeWith(['fail', 'pass'], [open]), ['conflict']);
  assert.deepEqual(outcomeWith(['fail'], [{ ...open, state: 'dropped' }]), [
    'applied',
    'tickets/x-0-0',
  ]);
  assert.deepEqual(outcomeWith(['pass'], []), ['refused']);
});

test('office staff follow up without assigning, and field staff not at all', () => {
  const record = anInspection(['fail']);
  assert.equal(followUp(clerk, record).outcome, 'applied');
  assert.equal(followUp(clerk, record, { assignee_ids: ['field'] }).reason, 'forbidden');
  assert.equal(followUp(cleaner, record).reason, 'forbidden');
  const { writes } = followUp(supervisor, record, { assignee_ids: ['left', 'field'] });
  assert.equal(writes[0].patch.assignee_id, 'field');
});

test('its inspector or an admin voids an inspection, once, and then nothing more is made from it', () => {
  const record = anInspection(['fail'], { created_by: clerk.id });
  const change = describeChange(record, 'makeVoid', { reason: ' Wrong building ' });
  const planFor = (actor, stored = record) => judgeChange(change, { record: stored, actor, at: 2 });
  assert.deepEqual(
    [clerk, personWith('admin'), supervisor, { ...clerk, role: 'field' }].map(
      (actor) => planFor(actor).outcome,
    ),
    ['applied', 'applied', 'refused', 'refused'],
  );
  const after = { ...record, ...planFor(clerk).patch };
  assert.deepEqual(after.voided, {
    by: clerk.id,
    by_admin: false,
    at: 2,
    reason: 'Wrong building',
  });
  assert.equal(planFor(clerk, after).outcome, 'unchanged');
  assert.equal(followUp(supervisor, after).reason, 'voided');
});

const planOf = (action, seen, { record = seen, actor = clerk } = {}) =>
  judgeChange(describeChange(seen, action, { reason: 'Wrong' }), { record, actor, at: 2 });
const afterAll = (record, ...actions) =>
  actions.reduce((each, action) => ({ ...each, ...planOf(action, each).patch }), record);

test('whoever may void an inspection brings it back, and each turn is logged', () => {
  const voided = afterAll(anInspection(['fail'], { created_by: clerk.id }), 'makeVoid');
  assert.deepEqual(
    [clerk, personWith('admin'), supervisor, cleaner].map(
      (actor) => planOf('restore', voided, { actor }).outcome,
    ),
    ['applied', 'applied', 'refused', 'refused'],
  );
  const restored = afterAll(voided, 'restore');
  assert.deepEqual(restored.void_log, [
    { by: clerk.id, by_admin: false, at: 2, reason: 'Wrong' },
    { by: clerk.id, by_admin: false, at: 2, reason: null },
  ]);
  assert.equal(followUp(supervisor, restored).outcome, 'applied');
  assert.deepEqual(
    [restored, afterAll(restored, 'makeVoid')].map(
      (record) => planOf('restore', voided, { record }).outcome,
    ),
    ['unchanged', 'conflict'],
  );
});

test('only an admin undoes what an admin has decided of an inspection', () => {
  const admin = personWith('admin');
  const byAdmin = (record, action) => ({
    ...record,
    ...planOf(action, record, { actor: admin }).patch,
  });
  const outcomesOf = (action, record) =>
    [clerk, admin].map((actor) => planOf(action, record, { actor }).outcome);
  const first = anInspection(['fail'], { created_by: clerk.id });
  const voided = byAdmin(first, 'makeVoid');
  assert.deepEqual(outcomesOf('restore', voided), ['refused', 'applied']);
  const restored = byAdmin(afterAll(first, 'makeVoid'), 'restore');
  assert.deepEqual(outcomesOf('makeVoid', restored), ['refused', 'applied']);
  // An inspector who asked for the same with no signal has lost nothing.
  assert.equal(planOf('makeVoid', first, { record: voided }).outcome, 'unchanged');
});

test('taking back one’s own voiding with no signal does not take back someone else’s', () => {
  const actor = personWith('admin');
  const first = anInspection(['fail'], { created_by: clerk.id });
  const onPhone = { ...first, ...planOf('makeVoid', first, { actor }).patch };
  const record = afterAll(first, 'makeVoid');
  assert.equal(planOf('restore', onPhone, { record, actor }).outcome, 'conflict');
});

test('a score follows the last voiding or restoring, in whatever order they are heard', () => {
  const first = anInspection(['pass'], { created_by: clerk.id });
  const voided = afterAll(first, 'makeVoid');
  const restored = afterAll(voided, 'restore');
  const again = afterAll(restored, 'makeVoid');
  const countAfter = (held, ...heard) => {
    const results = heard.reduce((kept, each) => keptResults([...kept, resultOf(each)]), []);
    return countedResults([{ site_id: 's', results }], [held]).length;
  };
  assert.equal(countAfter(restored, first, voided), 1);
  assert.equal(countAfter(voided, restored, voided, first), 1);
  assert.equal(countAfter(restored, again, restored, first, voided), 0);
});

test('the same results count whichever inspections a phone holds, and a void one never does', () => {
  const [old, kept, wrong] = Object.entries({ old: 1, kept: 400, wrong: 401 }).map(([id, day]) =>
    anInspection(['pass'], { id, created_at: day * DAY }),
  );
  const voided = afterAll({ ...wrong, created_by: clerk.id }, 'makeVoid');
  const counted = (onCard, held) =>
    countedResults([{ site_id: 's', results: keptResults(onCard.map(resultOf)) }], held).map(
      ({ id }) => id,
    );
  assert.deepEqual(counted([old, kept], []), ['kept']);
  assert.deepEqual(counted([old, kept], [old, kept]), ['kept']);
  assert.deepEqual(counted([kept], [wrong]), ['kept', 'wrong']);
  assert.deepEqual(counted([kept, wrong], [voided]), ['kept']);
  assert.deepEqual(counted([kept, voided, wrong], [wrong]), ['kept']);
  assert.deepEqual(counted([voided], []), []);
});

test('a failure is put right by a resolved ticket, or by a tick on a completed order', () => {
  const stateOf = (job, ticks = []) => standingOf('0-0', job, ticks).state;
  const tick = { line_id: '0-0', undone_at: null };
  const completed = anOrder({ status: 'completed', completed_at: 9 });
  assert.equal(stateOf(aTicket()), 'open');
  assert.equal(stateOf(aTicket({ status: 'closed', resolved_at: 5 })), 'fixed');
  assert.equal(stateOf(anOrder({ status: 'in_progress' }), [tick]), 'open');
  assert.equal(stateOf(completed, [tick]), 'fixed');
  assert.equal(stateOf(completed, [{ ...tick, undone_at: 3 }]), 'dropped');
  assert.equal(stateOf(anOrder({ status: 'cancelled' })), 'dropped');
});

test('an inspector’s words stay text in the PDF', () => {
  const page = reportOf(
    anInspection([{ rating: 'fail', text: '<b>', note: '<img src=x>' }], { notes: '<i>' }),
  );
  assert.match(page, /&lt;img src=x&gt;/);
  assert.doesNotMatch(page, /<img|<i>/);
});

test('a photo that was taken off a signed inspection is marked as a change', () => {
  const unsigned = anInspection([{ rating: 'fail', photo_ids: ['stain'] }]);
  const signed = { ...unsigned, signature: signatureOver(inspectionFingerprints(unsigned)) };
  assert.doesNotMatch(reportOf(signed, [{ id: 'stain' }]), /after signing/);
  assert.match(reportOf(signed, []), /Line 0 <span class="changed">Changed after signing/);
});

test('a signature’s time is corrected, as its inspection’s is, for a wrong clock', () => {
  const signature = signatureOver([]);
  const [tapped_at, created_at] = [signature.signed_at, signature.signed_at + 48 * HOUR];
  const inspection = anInspection(['pass'], { signature });
  const page = reportOf({ ...inspection, tapped_at, sent_at: tapped_at, created_at });
  assert.match(page, /Inspected on Jan 13.*Signed Jan 13/s);
});

test('a follow-up goes to the crew of the next visit as it ends, or else to the inspected crew', () => {
  const now = Date.parse('2027-01-11T10:00-06:00');
  const schedule = scheduleOf([cleaner], { zone: 'America/Chicago', now });
  const inspection = anInspection(['fail'], { crew_ids: ['field', 'left'] });
  const visit = anOrder({
    assignee_ids: ['ben'],
    scheduled_start: now + 8 * HOUR,
    scheduled_end: now + 11 * HOUR,
  });
  assert.deepEqual(
    [[visit], []].map((orders) => nextChanceFor(inspection, { schedule, orders, now })),
    [
      { assignee_ids: ['ben'], scheduled_start: now + 11 * HOUR },
      { assignee_ids: ['field'], scheduled_start: now + 24 * HOUR },
    ],
  );
});

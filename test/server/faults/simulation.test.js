import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { possibleKeysOf } from '../../../domain/files/thumbnails.js';
import { checklistOf } from '../../../domain/jobs/checklist.js';
import { MINUTE } from '../../../domain/time/durations.js';
import { rootOf } from '../../../domain/records/paths.js';
import { groupBy } from '../../../domain/shared/values.js';
import { openCompany } from '../../support/company.js';
import { workShift } from './shift.js';
import { shiftOf } from './steps.js';

const SEED = Number(process.env.SEED ?? 2027);
const OPS = Number(process.env.OPS ?? 120);
const SHIFT_LENGTH = Math.min(OPS, 125);

const company = openCompany();

const competitorsOf = (operation, attempted) =>
  attempted.filter(
    (other) =>
      other.user_id !== operation.user_id &&
      other.path === operation.path &&
      other.fields?.some((field) => operation.fields.includes(field)),
  );

/** The documents that show an operation to have taken effect. */
const tracesOf = async (operation, activity) =>
  operation.type === 'create'
    ? [await company.read(operation.path)].filter(Boolean)
    : activity.filter(({ change_id }) => change_id === operation.id);

const checkOperation = async (operation, traces, { attempted, lost, bytes }) => {
  const about = JSON.stringify(operation);
  const notice = lost.find(({ id }) => id === operation.id);
  assert.ok(
    traces.length + Number(Boolean(notice)) <= 1,
    `Applied twice, or applied and reported lost: ${about}`,
  );
  if (notice) {
    assert.ok(
      competitorsOf(operation, attempted).length > 0 ||
        (notice.loss.reason === 'final' &&
          attempted.some(
            ({ path, values }) => path === operation.path && values.status === 'completed',
          )),
      `Lost with no competing change: ${JSON.stringify(notice)}`,
    );
  } else if (operation.type === 'create') {
    assert.equal(traces.length, 1, `Never arrived: ${about}`);
  } else {
    const receipt = await company.read(`profiles/${operation.user_id}/receipts/${operation.id}`);
    assert.ok(receipt, `Never arrived: ${about}`);
    const leavesTrace =
      !operation.action.endsWith('tick') && competitorsOf(operation, attempted).length === 0;
    assert.ok(traces.length === 1 || !leavesTrace, `Arrived and did nothing: ${about}`);
  }
  if (operation.media)
    assert.deepEqual(
      [traces[0].upload_state, possibleKeysOf(operation.path).every((key) => bytes.has(key))],
      ['uploaded', true],
      about,
    );
};

const checkRecord = async (root, operations, result) => {
  const activity = (await company.all(`${root}/activity`)).sort(
    (a, b) => a.created_at - b.created_at,
  );
  const lastArrival = new Map();
  for (const operation of operations) {
    const traces = await tracesOf(operation, activity);
    await checkOperation(operation, traces, result);
    // Comments and photos go ahead of changes, and are shown by the time of their taps.
    for (const entry of operation.type === 'change' ? traces : []) {
      assert.ok(
        activity.indexOf(entry) > (lastArrival.get(operation.user_id) ?? -1),
        `Out of order: ${JSON.stringify(operation)}`,
      );
      assert.ok(
        entry.clock_wrong || Math.abs(entry.at - operation.tapped_at) <= 5 * MINUTE,
        `Redated with no flag: ${JSON.stringify(operation)}`,
      );
      lastArrival.set(operation.user_id, activity.indexOf(entry));
    }
  }
};

const checkTicks = async ({ accepted, attempted, floors }) => {
  for (const operation of accepted.filter(({ action }) => action === 'tick')) {
    const { id, path, values, user_id } = operation;
    const about = JSON.stringify(operation);
    const tick = await company.read(`${path}/ticks/${id}`);
    assert.deepEqual([tick?.line_id, tick?.text], [values.line_id, values.text], `Lost: ${about}`);

    const undoes = (other) =>
      other.action === 'untick' &&
      other.user_id === tick.undone_by &&
      other.values.line_id === tick.line_id &&
      (other.user_id === user_id || other.values.tick_ids.includes(id));
    assert.ok(!tick.undone_by || attempted.some(undoes), `Undone unseen: ${about}`);

    const order = await company.read(path);
    const floor = checklistOf(order, [tick]).sections.find(({ done }) => done > 0);
    assert.ok(!floor || floor.heading.text === floors.get(tick.line_id), `Moved: ${about}`);
    assert.ok(order.created_at <= tick.at && tick.at <= Date.now(), `Misdated: ${about}`);
  }
};

test(`${OPS} taps through cuts, lost replies, restarts, user switches and wrong clocks lose nothing (seed ${SEED})`, async (context) => {
  const tally = { operations: 0, inNotices: 0, spoiledRequests: 0, restarts: 0, userSwitches: 0 };

  const losesNothing = fc.asyncProperty(shiftOf(SHIFT_LENGTH), async (shift) => {
    await company.reset();
    const users = await Promise.all(
      ['field', 'field', 'supervisor'].map((role) => company.person(role)),
    );
    const result = await workShift(company, users, shift, tally);
    assert.deepEqual(result.errors, []);
    for (const [root, operations] of groupBy(result.accepted, ({ path }) => rootOf(path)))
      await checkRecord(root, operations, result);
    await checkTicks(result);
    tally.operations += result.accepted.length;
    tally.inNotices += result.lost.length;
  });

  const { failed, errorInstance } = await fc.check(losesNothing, {
    seed: SEED,
    numRuns: Math.ceil(OPS / SHIFT_LENGTH),
    endOnFailure: true,
    timeout: 5 * MINUTE,
  });
  context.diagnostic(JSON.stringify(tally));
  if (failed) throw errorInstance;
});

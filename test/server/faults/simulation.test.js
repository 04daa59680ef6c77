import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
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
    : activity.filter(
        ({ actor_id, at }) => actor_id === operation.user_id && at === operation.tapped_at,
      );

const checkOperation = async (operation, traces, { attempted, lost, bytes }) => {
  const about = JSON.stringify(operation);
  const notice = lost.find(({ id }) => id === operation.id);
  assert.ok(
    traces.length + Number(Boolean(notice)) <= 1,
    `Applied twice, or applied and reported lost: ${about}`,
  );
  if (notice) {
    assert.ok(
      competitorsOf(operation, attempted).length > 0,
      `Lost with no competing change: ${JSON.stringify(notice)}`,
    );
  } else if (operation.type === 'create') {
    assert.equal(traces.length, 1, `Never arrived: ${about}`);
  } else {
    const receipt = await company.read(`profiles/${operation.user_id}/receipts/${operation.id}`);
    assert.ok(receipt, `Never arrived: ${about}`);
    const leavesTrace =
      operation.action !== 'tick' && competitorsOf(operation, attempted).length === 0;
    assert.ok(traces.length === 1 || !leavesTrace, `Arrived and did nothing: ${about}`);
  }
  if (operation.media)
    assert.deepEqual(
      [traces[0].upload_state, bytes.has(operation.path)],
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
      lastArrival.set(operation.user_id, activity.indexOf(entry));
    }
  }
};

// Ticks leave no activity entry, so an uncontested line must end as its last tap left it.
const checkTicks = async ({ accepted, attempted }) => {
  const lineOf = ({ path, fields }) => `${path} ${fields}`;
  const attempts = groupBy(attempted, lineOf);
  for (const [line, ticks] of groupBy(
    accepted.filter(({ action }) => action === 'tick'),
    lineOf,
  )) {
    const { path, values } = ticks.at(-1);
    if (attempts.get(line).length !== ticks.length || competitorsOf(ticks[0], attempted).length > 0)
      continue;
    assert.equal(
      Boolean(checklistOf(await company.read(path)).find(({ key }) => key === values.key).tick),
      values.done,
      line,
    );
  }
};

test(`${OPS} taps through cuts, lost replies, restarts and user switches lose nothing (seed ${SEED})`, async (context) => {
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

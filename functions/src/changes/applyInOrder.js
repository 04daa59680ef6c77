import { restsOnLostFields } from '../../../domain/changes/conflicts.js';
import { judgeChange, lookupsToJudge } from '../../../domain/changes/judging.js';
import { VERDICT_FIELDS, isLoss, refused } from '../../../domain/changes/outcomes.js';
import { timeOfTap } from '../../../domain/changes/tapTimes.js';
import { writesOf } from '../../../domain/changes/writes.js';
import { COUNTING_STATES } from '../../../domain/kinds/photos.js';
import { rootOf } from '../../../domain/records/paths.js';
import { canRead } from '../../../domain/records/registry.js';
import { toStored } from '../../../domain/records/stored.js';
import { pick, unique } from '../../../domain/shared/values.js';
import { DAY } from '../../../domain/time/durations.js';
import { createStaging } from './staging.js';

const RECEIPT_LIFE = 365 * DAY;

const movesToAnotherClientsSite = async (staging, record, patch = {}) => {
  const { client_id, site_id } = { ...record, ...patch };
  if (!site_id || !('site_id' in patch || 'client_id' in patch)) return false;
  return (await staging.read(`sites/${site_id}`))?.client_id !== client_id;
};

const hasPhoto = async (staging, { path }) => {
  for (const upload_state of COUNTING_STATES) {
    const lookup = { path: `${path}/photos`, where: { upload_state }, limit: 1 };
    if ((await staging.read(lookup)).length > 0) return true;
  }
  return false;
};

const reasonAgainst = async (staging, record, { patch, mustBeActive = [], mustHavePhoto }) => {
  if (await movesToAnotherClientsSite(staging, record, patch)) return 'invalid';
  for (const id of mustBeActive) {
    const person = await staging.read(`profiles/${id}`);
    if (!person?.active || !canRead(person, { ...record, ...patch })) return 'assignee';
  }
  return mustHavePhoto && !(await hasPhoto(staging, record)) ? 'photo' : null;
};

/** Judges one change and stages its writes. Gives its receipt: the verdict, and the paths written. */
const stageChange = async (staging, sent, { actor, arrival }) => {
  const { path } = sent;
  const record = await staging.read(path);
  const { at, isClockWrong, isStale } = timeOfTap(sent, { record, ...arrival });
  const change = { ...sent, isClockWrong, isStale };
  const parent = path === rootOf(path) ? undefined : await staging.read(rootOf(path));
  const related = {};
  for (const [name, lookup] of Object.entries(lookupsToJudge(change, { record, actor }))) {
    related[name] = await staging.read(lookup);
  }

  const judged = judgeChange(change, { record, parent, related, actor, at });
  const reason = await reasonAgainst(staging, record, judged);
  const plan = reason ? refused(reason) : judged;
  const activity = plan.activity && {
    ...plan.activity,
    change_id: change.id,
    ...(isClockWrong && { clock_wrong: true }),
  };
  const writes = writesOf(path, { ...plan, activity });
  const paths = unique(writes.map((write) => write.path));
  await staging.load(paths);
  for (const write of writes) await staging.write(write, at);
  return { ...pick(plan, VERDICT_FIELDS), paths };
};

/**
 * Applies the changes to one record, and to what lies under it, in order and in one transaction.
 * Each sees what those before it wrote. Gives a receipt for each: a replay is answered from its own.
 */
export const applyInOrder = (server, changes, actor, arrival) =>
  server.db.runTransaction(async (transaction) => {
    const staging = createStaging(server.db, transaction, actor);
    const receiptPathOf = ({ id }) => `profiles/${actor.id}/receipts/${id}`;
    await staging.load(
      changes.flatMap((each) => [receiptPathOf(each), each.path, rootOf(each.path)]),
    );
    const lookups = await Promise.all(
      changes.map(async (each) =>
        lookupsToJudge(each, { record: await staging.read(each.path), actor }),
      ),
    );
    await staging.load(lookups.flatMap(Object.values).filter((each) => typeof each === 'string'));

    const answered = [];
    for (const change of changes) {
      const earlierReceipt = await staging.read(receiptPathOf(change));
      const cause = answered.find(
        (each) => isLoss(each.receipt) && restsOnLostFields(change, each.change, each.receipt),
      );
      const receipt =
        earlierReceipt ??
        (cause
          ? pick(cause.receipt, VERDICT_FIELDS)
          : await stageChange(staging, change, { actor, arrival }));
      answered.push({ change, receipt, isNew: !earlierReceipt });
    }

    staging.commit();
    const expires_at = Date.now() + RECEIPT_LIFE;
    for (const { change, receipt } of answered.filter(({ isNew }) => isNew)) {
      transaction.set(server.db.doc(receiptPathOf(change)), toStored({ ...receipt, expires_at }));
    }
    return answered.map(({ receipt }) => receipt);
  });

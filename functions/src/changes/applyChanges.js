import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/v2/https';
import { array, number, object, string } from 'yup';
import { MOST_CHANGES } from '../../../domain/changes/judging.js';
import { FAILURE, VERDICT_FIELDS, refused } from '../../../domain/changes/outcomes.js';
import { clockErrorOf } from '../../../domain/changes/tapTimes.js';
import { reference } from '../../../domain/input/fields.js';
import { rootOf } from '../../../domain/records/paths.js';
import { canRead, isRecordPath, readsOwnPart } from '../../../domain/records/registry.js';
import { recordOf } from '../../../domain/records/stored.js';
import { groupBy, pick, unique } from '../../../domain/shared/values.js';
import { applyInOrder } from './applyInOrder.js';

const requestSchema = object({
  user_id: string().required(),
  // What the phone's clock read as it sent them.
  sent_at: number().integer(),
  changes: array().required().max(MOST_CHANGES),
}).required();

const changeSchema = object({
  id: reference().required(),
  path: string()
    .required()
    .test((path = '') => isRecordPath(path)),
  action: string().required(),
  fields: array(string().required()).required(),
  values: object().required(),
  seen: object().required(),
  tapped_at: number().required().integer(),
}).required();

/** The records as committed, by path. One that the actor may not read is null. */
const readVisible = async (db, paths, actor) => {
  const refs = unique([...paths, ...paths.map(rootOf)]).map((path) => db.doc(path));
  const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
  const records = new Map(snapshots.map((snapshot) => [snapshot.ref.path, recordOf(snapshot)]));
  const isVisible = (record) => {
    const root = record && records.get(rootOf(record.path));
    return Boolean(root) && (readsOwnPart(actor, record) || canRead(actor, root));
  };
  return Object.fromEntries(
    paths.map((path) => [path, isVisible(records.get(path)) ? records.get(path) : null]),
  );
};

/**
 * Applies a batch from a phone's outbox, each change once. Answers with `verdicts`, in the batch's
 * order, and the `records` concerned. A record whose transaction fails spoils no other.
 */
export const applyChanges = async (server, request, actor) => {
  const { user_id, sent_at, changes } = requestSchema.validateSync(request, { strict: true });
  if (user_id !== actor.id) {
    throw new HttpsError('unauthenticated', 'These changes belong to another user.');
  }
  const now = Date.now();
  const arrival = { now, clockError: clockErrorOf(sent_at, now) };
  const sound = changes.filter(
    (change, index) =>
      changeSchema.isValidSync(change, { strict: true }) &&
      changes.findIndex((other) => other?.id === change.id) === index,
  );

  const receipts = new Map();
  const applyTo = async ([root, group]) => {
    const answers = await applyInOrder(server, group, actor, arrival).catch((error) => {
      logger.error(`Changes to ${root} could not be applied.`, error);
      return group.map(() => FAILURE);
    });
    group.forEach((change, index) => receipts.set(change, answers[index]));
  };
  await Promise.all([...groupBy(sound, ({ path }) => rootOf(path))].map(applyTo));

  const concerned = [...receipts]
    .filter(([, receipt]) => receipt !== FAILURE)
    .flatMap(([{ path }, { paths = [path] }]) => paths);
  return {
    verdicts: changes.map((each) => pick(receipts.get(each) ?? refused('invalid'), VERDICT_FIELDS)),
    records: await readVisible(server.db, unique(concerned).filter(isRecordPath), actor),
  };
};

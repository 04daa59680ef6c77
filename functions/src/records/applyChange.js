import { HttpsError } from 'firebase-functions/v2/https';
import { number, object, string } from 'yup';
import { judgeChange } from '../../../domain/changes/judging.js';
import { DAY } from '../../../domain/time/durations.js';
import { reference } from '../../../domain/input/fields.js';
import { refused } from '../../../domain/changes/outcomes.js';
import { rootOf } from '../../../domain/records/paths.js';
import { canRead, isRecordPath, kindOf } from '../../../domain/records/registry.js';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { mapValues, pick, unique } from '../../../domain/shared/values.js';
import { planOnward } from '../series/onward.js';
import { created, readRecord, stamped } from '../shared/firestore.js';

const RECEIPT_LIFE = 365 * DAY;
const VERDICT_FIELDS = ['outcome', 'reason', 'fields', 'by'];

const changeSchema = object({
  id: reference().required(),
  user_id: string().required(),
  path: string()
    .required()
    .test((path = '') => isRecordPath(path)),
  action: string().required(),
  values: object().required(),
  seen: object().required(),
  tapped_at: number().required().integer().min(0),
}).required();

const reasonAgainst = async (
  db,
  transaction,
  record,
  { patch, mustBeActive = [], mustHavePhoto },
) => {
  for (const id of mustBeActive) {
    const person = recordOf(await transaction.get(db.doc(`profiles/${id}`)));
    if (!person?.active || !canRead(person, { ...record, ...patch })) return 'assignee';
  }
  if (mustHavePhoto) {
    // Tombstones have no `created_at`, so the sort leaves them out.
    const photos = db.collection(`${record.path}/photos`).orderBy('created_at').limit(1);
    if ((await transaction.get(photos)).empty) return 'photo';
  }
  return null;
};

const writeResult = (db, transaction, { record, actor, at }, { patch, replaces, activity }) => {
  const ref = db.doc(record.path);
  const fields = { ...patch, updated_by: actor.id };
  if (replaces) {
    transaction.set(ref, stamped(fields));
  } else {
    const changed_by = { ...record.changed_by, ...mapValues(patch, () => actor.id) };
    transaction.update(ref, stamped({ ...fields, changed_by }));
  }
  if (activity) {
    transaction.create(
      ref.collection('activity').doc(),
      created({ ...activity, actor_id: actor.id, at }),
    );
  }
};

/** Applies one change from a phone's outbox, once: a replay is answered from its receipt. */
export const applyChange = async (server, request, actor) => {
  const { db } = server;
  const change = changeSchema.validateSync(request, { strict: true });
  if (change.user_id !== actor.id) {
    throw new HttpsError('unauthenticated', 'This change belongs to another user.');
  }
  const at = Math.min(change.tapped_at, Date.now());
  const receiptRef = db.doc(`profiles/${actor.id}/receipts/${change.id}`);
  const refs = unique([change.path, rootOf(change.path)]).map((path) => db.doc(path));

  const { verdict, parent } = await db.runTransaction(async (transaction) => {
    const [receipt, record, parent] = (await transaction.getAll(receiptRef, ...refs)).map(recordOf);
    if (receipt) return { verdict: pick(receipt, VERDICT_FIELDS), parent };

    const judged = judgeChange(change, { record, parent, actor, at });
    const reason = await reasonAgainst(db, transaction, record, judged);
    const result = reason ? refused(reason) : judged;
    const others = result.onward
      ? await planOnward(server, transaction, { change, record, actor, at }, result.onward)
      : [];
    for (const [target, effect] of [[record, result], ...others]) {
      if (effect.patch) writeResult(db, transaction, { record: target, actor, at }, effect);
    }

    const verdict = pick(result, VERDICT_FIELDS);
    transaction.set(receiptRef, toStored({ ...verdict, expires_at: Date.now() + RECEIPT_LIFE }));
    return { verdict, parent };
  });

  // Read afresh, for the time that the commit gave it.
  const record = await readRecord(db, change.path);
  const isOwnPart = parent && record?.[kindOf(change.path).owner] === actor.id;
  const isVisible = record && (isOwnPart || canRead(actor, parent ?? record));
  return { ...verdict, record: isVisible ? record : null };
};

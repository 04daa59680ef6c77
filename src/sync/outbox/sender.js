import pLimit from 'p-limit';
import { FAILURE, UNCHANGED, refused } from '#domain/changes/outcomes';
import { creating, updating } from '#domain/changes/writes';
import { collectionOf } from '#domain/records/paths';
import { kindOf } from '#domain/records/registry';
import { pick } from '#domain/shared/values';
import { LIMITS, channelOf } from './batching.js';
import { UPLOADED } from './operations.js';
import { UNREACHABLE, deferred } from './retryPolicy.js';
import { createUploading } from './uploading.js';

const CHANGE_FIELDS = ['id', 'path', 'action', 'fields', 'values', 'seen', 'tapped_at'];
const DENIALS = ['permission-denied', 'forbidden', 'fileLost'];
const REFUSALS = ['invalid', 'emptyFile', 'fileTooLarge'];
const DEFERRALS = ['noMediaStore', 'uploadLimit', 'outdated'];
const APPLIED = { outcome: 'applied' };

/**
 * What came of sending a batch.
 * @typedef {object} Answer
 * @property {object[]} verdicts For each operation, its verdict or else a setback.
 * @property {object} records The server's versions that came with it, by path. Null is for a record
 *   that the user may no longer read.
 */

const forAll = (batch, verdict, records = {}) => ({ verdicts: batch.map(() => verdict), records });

const nullIfDenied = (error) => (error.code === 'permission-denied' ? null : Promise.reject(error));

// Beside the server's time of arrival, `sent_at` shows how wrong this phone's clock is.
const directWriteOf = ({ type, path, values, tapped_at }, sent_at) =>
  type === 'create' ? creating(path, { ...values, tapped_at, sent_at }) : updating(path, values);

/** Makes a function that sends one batch and works out its Answer. It never throws. */
export const createSender = ({ userId, backend, mediaStore, disk, clock }) => {
  const { auth, writer } = backend;
  const { sendBytes, removeBytes } = createUploading({ mediaStore, disk, clock });
  const isOwnSession = () => auth.userId() === userId;
  const aFewAtATime = pLimit(LIMITS.direct.requests);

  const REQUESTS = {
    direct: (batch) => writer.commit(batch.map((each) => directWriteOf(each, clock.now()))),
    change: (batch) =>
      backend.call('change', {
        user_id: userId,
        sent_at: clock.now(),
        changes: batch.map((change) => pick(change, CHANGE_FIELDS)),
      }),
    upload: async ([operation], controls) => {
      await sendBytes(operation, controls);
      await writer.commit([updating(operation.path, UPLOADED)]);
    },
  };

  const readIfAllowed = (path) => writer.read(path).catch(nullIfDenied);

  const isStillActive = async () => (await readIfAllowed(`profiles/${userId}`))?.active;

  // Rules also deny a create that is sent again after its reply was lost.
  const verdictOnDenial = async ({ type, path }, record, code) => {
    if (type === 'create' && record?.[kindOf(path).owner] === userId) return APPLIED;
    if (type === 'upload' && record?.upload_state === 'uploaded') return APPLIED;
    if (type === 'upload' && record?.deleted) await removeBytes(path);

    if (!(await isStillActive())) return UNREACHABLE;
    const isMoot = record ? record.deleted : collectionOf(path) === 'notifications';
    if (isMoot) return UNCHANGED;
    if (code === 'fileLost') return refused(code);
    // Newer rules may deny what an old app writes, and only a function can say that it is old.
    return REQUESTS.change([]).then(
      () => refused('forbidden'),
      (error) => (error.code === 'outdated' ? deferred(error.code) : FAILURE),
    );
  };

  // Rules deny a batch as a whole, and do not say for which write.
  const sendSingly = async (batch) => {
    const answers = await aFewAtATime.map(batch, (operation) => send([operation]));
    return {
      verdicts: answers.flatMap(({ verdicts }) => verdicts),
      records: Object.assign({}, ...answers.map(({ records }) => records)),
    };
  };

  const explainDenial = async (batch, code) => {
    const [{ type, path }] = batch;
    if (type === 'change') return forAll(batch, (await isStillActive()) ? FAILURE : UNREACHABLE);
    if (batch.length > 1) return sendSingly(batch);
    const record = await readIfAllowed(path);
    const verdict = await verdictOnDenial(batch[0], record, code);
    return forAll(batch, verdict, verdict === UNREACHABLE ? {} : { [path]: record });
  };

  const explain = async (batch, { code }) => {
    if (DENIALS.includes(code)) return explainDenial(batch, code);
    if (DEFERRALS.includes(code)) return forAll(batch, deferred(code));
    // A change is refused only by its verdict. An error may be from a server that is yet to be upgraded.
    const isRefusable = batch.length === 1 && batch[0].type !== 'change';
    if (REFUSALS.includes(code) && isRefusable) return forAll(batch, refused(code));
    if (code === 'unauthenticated') await auth.refresh();
    // A dead link and a failing server give the same errors. Only the server can answer a read.
    await writer.read(`profiles/${userId}`);
    return forAll(batch, FAILURE);
  };

  // Others would otherwise wait for ever for a refused upload's bytes.
  const reportRefusedUpload = async ([{ type, path }], answer) => {
    if (type !== 'upload' || answer.verdicts[0].outcome !== 'refused') return answer;
    await writer.commit([updating(path, { upload_state: 'failed' })]).catch(nullIfDenied);
    return { ...answer, records: { [path]: await readIfAllowed(path) } };
  };

  const send = async (batch, controls) => {
    const silence = forAll(batch, UNREACHABLE);
    const channel = channelOf(batch[0]);
    await auth.ready();
    // The others begin with a call, which checks the session anyway.
    if (channel === 'direct' && isOwnSession()) await auth.checkSession();
    if (!isOwnSession()) return silence;
    try {
      return (await REQUESTS[channel](batch, controls)) ?? forAll(batch, APPLIED);
    } catch (error) {
      const answer = await explain(batch, error)
        .then((explained) => reportRefusedUpload(batch, explained))
        .catch(() => silence);
      return isOwnSession() ? answer : silence;
    }
  };

  return send;
};

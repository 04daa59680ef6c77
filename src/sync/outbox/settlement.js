import { VERDICT_FIELDS, isLoss } from '#domain/changes/outcomes';
import { collectionOf } from '#domain/records/paths';
import { pick } from '#domain/shared/values';
import { followersOf } from './dependencies.js';
import { UPLOADED } from './operations.js';
import { mediaPathOf, overlay } from './overlay.js';
import { isSetback } from './retryPolicy.js';

const uploadFor = ({ action, foreseen, ...accepted }) => ({
  ...accepted,
  type: 'upload',
  path: mediaPathOf(accepted),
  fields: [],
  refs: [],
});

/**
 * What happens on the phone once the server has answered for good. Each step is ordered so that a
 * stop between any two only makes operations go again, which is harmless.
 */
export const createSettlement = ({ ledger, stored, copy, disk, clock, onLost }) => {
  const isQueued = ({ id }) => Boolean(ledger.get(id));

  const forget = async (operations) => {
    await stored.remove(operations.map(({ id }) => id));
    ledger.remove(operations);
    const files = operations.flatMap(({ media }) =>
      media && !ledger.needsFile(media) ? media : [],
    );
    await Promise.all(files.map((name) => disk.removeFolder(collectionOf(name))));
  };

  // A direct write returns no record, so the version on the phone takes its values.
  const confirmDirectWrite = (operation) => {
    const known = copy.find(operation.path);
    const written =
      operation.type === 'upload' ? { ...operation, type: 'update', values: UPLOADED } : operation;
    const record = overlay(known, [written]);
    return record && record !== known && copy.confirm(record);
  };

  const updateCopy = (records, accepted) =>
    Promise.all([
      ...Object.entries(records).map(([path, record]) =>
        record ? copy.confirm(record) : copy.forget(path),
      ),
      ...accepted.filter(({ path }) => !(path in records)).map(confirmDirectWrite),
    ]);

  const lose = async (operation, verdict) => {
    const loss = { ...pick(verdict, VERDICT_FIELDS), id: operation.id, at: clock.now() };
    // Itself last, and all out of the ledger at once, so that no follower is ever free to go.
    const fallen = [...followersOf(ledger, operation, verdict).reverse(), operation];
    const lost = fallen.map((each) => ({ ...each, loss }));
    await stored.save(lost);
    onLost(lost);
    ledger.remove(lost);
  };

  /** What was accepted with bytes goes on as their upload. All else that was accepted is done. */
  const advance = async (accepted, records) => {
    const isDeleted = ({ path }) => records[path]?.deleted;
    const hasBytesToSend = (each) => each.type !== 'upload' && each.media && !isDeleted(each);
    const uploads = accepted.filter(hasBytesToSend).map(uploadFor);
    if (uploads.length > 0) {
      await stored.save(uploads);
      ledger.put(uploads);
    }
    const unwanted = accepted
      .filter(isDeleted)
      .flatMap(({ path }) => ledger.at(path).filter(({ type }) => type === 'upload'));
    await forget([...unwanted, ...accepted.filter((each) => !hasBytesToSend(each))]);
  };

  return {
    forget,

    /** Takes in a batch's Answer. An operation that was discarded meanwhile stays discarded. */
    settle: async (batch, { verdicts, records }) => {
      if (verdicts.every(isSetback)) return;
      const accepted = batch.filter((_, at) => !isSetback(verdicts[at]) && !isLoss(verdicts[at]));
      await updateCopy(records, accepted);
      await advance(accepted.filter(isQueued), records);
      for (const [at, operation] of batch.entries()) {
        if (isLoss(verdicts[at]) && isQueued(operation)) await lose(operation, verdicts[at]);
      }
    },
  };
};

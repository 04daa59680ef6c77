import { isLoss } from '#domain/changes/outcomes';
import { collectionOf, rootOf } from '#domain/records/paths';
import { pick } from '#domain/shared/values';
import { fallsWith } from './operations.js';
import { overlay } from './overlay.js';
import { UPLOADED } from './sender.js';

/**
 * What happens on the phone once the server has answered for good. Each step is ordered so that a
 * stop between any two only makes the operation go again, which is harmless.
 */
export const createSettlement = ({ ledger, stored, copy, disk, clock, onLost }) => {
  const followersOf = (operation, lostFields) =>
    ledger
      .under(rootOf(operation.path))
      .filter((later) => later.order > operation.order && fallsWith(later, operation, lostFields));

  const forget = async (operations) => {
    await stored.remove(operations.map(({ id }) => id));
    operations.forEach(({ id }) => ledger.remove(id));
    const files = operations.flatMap(({ media }) => media ?? []);
    await Promise.all(files.map((name) => disk.removeFolder(collectionOf(name))));
  };

  // A direct write returns no record. The server's version is the known one, a moment later.
  const presumedResultOf = (operation) => {
    const known = copy.find(operation.path);
    if (operation.type === 'create') return overlay(known, [operation]);
    const values = operation.type === 'upload' ? UPLOADED : operation.values;
    return known && { ...known, ...values, updated_at: known.updated_at + 0.001 };
  };

  const updateCopy = (operation, verdict) => {
    if (verdict.record === null) return copy.forget(operation.path);
    const record = verdict.record ?? (!isLoss(verdict) && presumedResultOf(operation));
    return record ? copy.confirm(record) : undefined;
  };

  const lose = async (operation, verdict) => {
    const loss = {
      ...pick(verdict, ['outcome', 'reason', 'fields', 'by']),
      id: operation.id,
      at: clock.now(),
    };
    const markLost = async (operations) => {
      const lost = operations.map((each) => ({ ...each, loss }));
      await stored.save(lost);
      onLost(lost);
      lost.forEach(({ id }) => ledger.remove(id));
    };
    const followers = followersOf(operation, verdict.fields ?? undefined);
    if (followers.length > 0) await markLost(followers);
    await markLost([operation]);
  };

  const finish = async (operation, { record }) => {
    if (record?.deleted) {
      const uploads = ledger
        .at(operation.path)
        .filter(({ type, id }) => type === 'upload' && id !== operation.id);
      return forget([...uploads, operation]);
    }
    if (operation.type !== 'create' || !operation.media) return forget([operation]);
    const upload = { ...operation, type: 'upload', refs: [] };
    await stored.save([upload]);
    return ledger.put(upload);
  };

  return {
    forget,
    followersOf,
    settle: async (operation, verdict) => {
      await updateCopy(operation, verdict);
      const wasDiscarded = !ledger.get(operation.id);
      if (!wasDiscarded) await (isLoss(verdict) ? lose : finish)(operation, verdict);
    },
  };
};

import { restsOnLostFields } from '#domain/changes/conflicts';
import { isWithin, rootOf } from '#domain/records/paths';
import { referencesOf } from '#domain/records/registry';
import { isDeletion } from './operations.js';
import { isCreation, stepsOf } from './overlay.js';

const fallsWith = (later, earlier, verdict) => {
  const needed = [later.path, ...referencesOf(later.path, later.values)];
  const made = stepsOf(earlier).filter(isCreation);
  return (
    made.some(({ path }) => needed.some((each) => isWithin(each, path))) ||
    restsOnLostFields(later, earlier, verdict)
  );
};

/**
 * The later operations that make no sense once `operation` is discarded, or lost with `verdict`:
 * those that lie under or point at a record that it makes, or rest on its fields, and so on down.
 */
export const followersOf = (ledger, operation, verdict) => {
  const followers = [];
  for (const { operation: later } of ledger.items()) {
    const falls = () =>
      fallsWith(later, operation, verdict) || followers.some((each) => fallsWith(later, each));
    if (later.order > operation.order && falls()) followers.push(later);
  }
  return followers;
};

/** The earlier operations that have to be answered first, or be judged just ahead of this one. */
const awaitedBy = (ledger, operation) => {
  const written = stepsOf(operation).map(({ path }) => path);
  return [
    ...written.flatMap(ledger.at).filter(({ type }) => type !== 'upload'),
    ...[rootOf(operation.path), ...operation.refs].flatMap(ledger.at).filter(isCreation),
  ].filter(({ order }) => order < operation.order);
};

// No change passes another: Complete would leave its ticks behind, and a location its Start.
const readyChanges = (ledger, changes, isPaused) => {
  const ahead = new Set();
  for (const change of changes) {
    if (isPaused(change) || !awaitedBy(ledger, change).every(({ id }) => ahead.has(id))) break;
    ahead.add(change.id);
  }
  return changes.slice(0, ahead.size);
};

/** What a lane can send in its next request, up to `most`: direct writes first, then changes. */
export const readyIn = (ledger, lane, { isPaused, most }) => {
  const operations = ledger.lane(lane);
  const isFree = (operation) =>
    operation.type === 'upload'
      ? !ledger.at(operation.path).some(isDeletion)
      : awaitedBy(ledger, operation).length === 0;
  const direct = operations.filter(
    (each) => each.type !== 'change' && !isPaused(each) && isFree(each),
  );
  if (direct.length > 0) return direct.slice(0, most);
  const changes = operations
    .filter(({ type }) => type === 'change')
    .sort((a, b) => a.order - b.order);
  return readyChanges(ledger, changes.slice(0, most), isPaused);
};

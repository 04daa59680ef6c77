import { collectionOf, rootOf } from '#domain/records/paths';
import { groupBy } from '#domain/shared/values';
import { createSignal } from '#utils/observable';

const NOTHING = new Map();
const WAITING = { state: 'waiting', tries: 0 };

const createIndex = (keyOf) => {
  const groups = new Map();
  return {
    at: (key) => groups.get(key) ?? NOTHING,
    keys: () => [...groups.keys()],
    add: (operation) => {
      const key = keyOf(operation);
      groups.set(key, (groups.get(key) ?? new Map()).set(operation.id, operation));
    },
    remove: (operation) => {
      const key = keyOf(operation);
      groups.get(key).delete(operation.id);
      if (groups.get(key).size === 0) groups.delete(key);
    },
  };
};

/** A record's operations share a lane and go in order. Each upload has a lane to itself. */
export const laneOf = ({ type, path }) => (type === 'upload' ? `bytes ${path}` : rootOf(path));

/** The unsent operations in memory, indexed so that adding one costs the same however many wait. */
export const createLedger = () => {
  const operations = new Map();
  const statuses = new Map();
  const failedIds = new Set();
  const byLane = createIndex(laneOf);
  const byRoot = createIndex(({ path }) => rootOf(path));
  const byPath = createIndex(({ path }) => path);
  const byCollection = createIndex(({ path }) => collectionOf(path));
  const indexes = [byLane, byRoot, byPath, byCollection];
  const { emit, subscribe } = createSignal();

  // Views are rebuilt when next asked for, and keep their identity until then.
  const pendingViews = new Map();
  let itemsView = null;

  const changed = (operation) => {
    if (operation) pendingViews.delete(collectionOf(operation.path));
    itemsView = null;
    emit();
  };

  const drop = (id) => {
    const operation = operations.get(id);
    if (operation) indexes.forEach((index) => index.remove(operation));
    [operations, statuses, failedIds].forEach((collection) => collection.delete(id));
    return operation;
  };

  const statusOf = (id) => statuses.get(id) ?? WAITING;
  const at = (path) => [...byPath.at(path).values()];

  return {
    subscribe,
    statusOf,
    at,
    get: (id) => operations.get(id),
    size: () => operations.size,
    failures: () => failedIds.size,
    laneKeys: byLane.keys,
    lane: (key) => byLane.at(key).values(),
    under: (root) => [...byRoot.at(root).values()],

    put: (operation) => {
      drop(operation.id);
      operations.set(operation.id, operation);
      indexes.forEach((index) => index.add(operation));
      changed(operation);
    },
    remove: (id) => changed(drop(id)),
    setStatus: (id, patch) => {
      if (!operations.has(id)) return;
      const status = { ...statusOf(id), ...patch };
      statuses.set(id, status);
      if (status.state === 'failed') failedIds.add(id);
      else failedIds.delete(id);
      changed();
    },

    /** A record that the server has not confirmed yet. Its create is always its first operation. */
    isPendingCreate: (path) => byPath.at(path).values().next().value?.type === 'create',

    /** "failed", "waiting" or null, for a record with all that lies under it. */
    stateUnder: (root) => {
      const pending = byRoot.at(root);
      if (pending.size === 0) return null;
      return [...failedIds].some((id) => pending.has(id)) ? 'failed' : 'waiting';
    },

    /** A collection's operations, by record path. */
    pendingIn: (collection) => {
      const pending = byCollection.at(collection);
      if (pending.size === 0) return NOTHING;
      if (!pendingViews.has(collection)) {
        pendingViews.set(
          collection,
          groupBy(pending.values(), ({ path }) => path),
        );
      }
      return pendingViews.get(collection);
    },

    items: () =>
      (itemsView ??= [...operations.values()]
        .sort((a, b) => a.order - b.order)
        .map((operation) => ({ id: operation.id, operation, ...statusOf(operation.id) }))),
  };
};

import { collectionOf, rootOf } from '#domain/records/paths';
import { groupBy } from '#domain/shared/values';
import { createSignal } from '#utils/observable';
import { isCreation, stepsOf } from './overlay.js';

const NOTHING = new Map();

/**
 * How an operation is getting on. It is not stored, so a launch starts afresh.
 * @typedef {object} Status
 * @property {'waiting' | 'sending' | 'failed'} state
 * @property {number} tries Failures so far on a link that answered.
 * @property {?string} [reason] Why it is deferred.
 * @property {number} [largestBatch] The most operations that it may next go with, itself included.
 * @property {number} [progress] Of an upload, from 0 to 1.
 */
const WAITING = { state: 'waiting', tries: 0 };

const createIndex = (keyOf) => {
  const groups = new Map();
  return {
    at: (key) => [...(groups.get(key) ?? [])],
    has: (key) => groups.has(key),
    keys: () => [...groups.keys()],
    add: (item) => groups.set(keyOf(item), (groups.get(keyOf(item)) ?? new Set()).add(item)),
    remove: (item) => {
      const key = keyOf(item);
      groups.get(key).delete(item);
      if (groups.get(key).size === 0) groups.delete(key);
    },
  };
};

/** A record's operations share a lane, which has one request at a time. An upload has its own. */
const laneOf = ({ type, path }) => (type === 'upload' ? `bytes ${path}` : rootOf(path));

// Read marks go like the rest, but they are not the user's work, and nobody is told that they wait.
const READ_MARKS = 'notifications';
export const isWork = ({ operation }) => collectionOf(operation.path) !== READ_MARKS;

/** The unsent operations in memory, indexed so that adding one costs the same however many wait. */
export const createLedger = () => {
  const entries = new Map();
  const failed = new Set();
  const byLane = createIndex(laneOf);
  const byRoot = createIndex(({ path }) => rootOf(path));
  const byPath = createIndex(({ path }) => path);
  const byCollection = createIndex(({ path }) => collectionOf(path));
  const { emit, subscribe } = createSignal();

  // Views are rebuilt when next asked for, and keep their identity until then.
  const pendingViews = new Map();
  let itemsView = null;

  const changed = () => {
    itemsView = null;
    emit();
  };

  const index = (how, { operation, steps }) => {
    byLane[how](operation);
    for (const step of steps) {
      [byRoot, byPath, byCollection].forEach((each) => each[how](step));
      pendingViews.delete(collectionOf(step.path));
    }
  };

  const drop = ({ id }) => {
    if (entries.has(id)) index('remove', entries.get(id));
    [entries, failed].forEach((collection) => collection.delete(id));
  };

  return {
    subscribe,
    get: (id) => entries.get(id)?.operation,
    statusOf: (id) => entries.get(id)?.status ?? WAITING,
    size: () => entries.size,
    workCount: () => entries.size - byCollection.at(READ_MARKS).length,
    failures: () => failed.size,
    laneKeys: byLane.keys,
    lane: byLane.at,

    /** The pending steps of one record, and of a top-level record with all that lies under it. */
    at: byPath.at,
    under: byRoot.at,

    put: (operations) => {
      for (const operation of operations) {
        drop(operation);
        entries.set(operation.id, { operation, steps: stepsOf(operation), status: WAITING });
        index('add', entries.get(operation.id));
      }
      changed();
    },
    remove: (operations) => {
      operations.forEach(drop);
      changed();
    },
    setStatus: (operations, patchFor) => {
      for (const { id } of operations.filter((operation) => entries.has(operation.id))) {
        const entry = entries.get(id);
        entry.status = { ...entry.status, ...patchFor(entry.status) };
        // It stays counted through its retries, so that the warning does not flicker.
        if (entry.status.state === 'failed' && isWork(entry)) failed.add(id);
      }
      changed();
    },

    /** Whether a record is one that the server has not confirmed yet. */
    isPendingCreate: (path) => byPath.at(path).some(isCreation),

    needsFile: (name) => [...entries.values()].some(({ operation }) => operation.media === name),

    /** "failed", "waiting" or null, for a record with all that lies under it. */
    stateUnder: (root) => {
      if (!byRoot.has(root)) return null;
      return byRoot.at(root).some(({ id }) => failed.has(id)) ? 'failed' : 'waiting';
    },

    /** A collection's pending steps, by record path. */
    pendingIn: (collection) => {
      if (!byCollection.has(collection)) return NOTHING;
      if (!pendingViews.has(collection)) {
        pendingViews.set(
          collection,
          groupBy(byCollection.at(collection), ({ path }) => path),
        );
      }
      return pendingViews.get(collection);
    },

    items: () =>
      (itemsView ??= [...entries.values()]
        .map(({ operation, status }) => ({ id: operation.id, operation, ...status }))
        .sort((a, b) => a.operation.order - b.operation.order)),
  };
};

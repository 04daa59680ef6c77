import { rootOf } from '#domain/records/paths';
import { createSignal } from '#utils/observable';
import { createArrivals } from './arrivals.js';
import { createDoubts } from './doubts.js';
import { createLists } from './lists.js';
import { persistCopy } from './persistence.js';
import { comparatorOf } from './querySpec.js';
import { createRecords } from './records.js';
import { createRetention } from './retention.js';

/**
 * What the server has told one user, and nothing optimistic. It makes no request, so a sender with
 * no screens can open it. `src/sync/reads/` keeps it true.
 */
export const openCopy = async ({ user, storage, clock }) => {
  let lastMark = 0;
  const mark = () => (lastMark += 1);
  const { emit, subscribe } = createSignal();
  const records = createRecords();
  const lists = createLists(records);
  const doubts = createDoubts({ records, mark });
  const arrivals = createArrivals({ records, lists, doubts, mark });
  const retention = createRetention({ records, lists, arrivals });
  const { saveSoon, ...persistence } = await persistCopy({
    ...{ user, storage, clock },
    ...{ records, lists, doubts, retention, emit },
  });

  const publishing =
    (change) =>
    (...inputs) => {
      change(...inputs);
      saveSoon();
      emit();
    };

  const storing =
    (change) =>
    (...inputs) => {
      publishing(change)(...inputs);
      return persistence.flush();
    };

  const hasArrivedSince = (path, askedAt) => records.entryOf(path)?.arrivedAt > askedAt;

  const answerRecord = (path, record, askedAt) => {
    if (record) arrivals.receive([record], { askedAt });
    else if (hasArrivedSince(path, askedAt)) doubts.raise(path);
    else arrivals.depart(path);
  };

  // A row that the server left out has changed or gone, unless it is only too new for the answer,
  // or for the server's search words. It is worth another read only if something needs it.
  const answerList = (spec, { rows, after }, askedAt) => {
    arrivals.receive(rows, { askedAt });
    const ids = new Set(rows.map(({ id }) => id));
    const compare = comparatorOf(spec);
    const leftOut = lists
      .rowsOf(lists.get(spec))
      .filter((row) => !ids.has(row.id) && (!after || compare(row, after) > 0));
    leftOut.forEach(({ path }) => doubts.raise(path));
    if (!spec.search)
      retention.dropUnneeded(leftOut.filter(({ path }) => !hasArrivedSince(path, askedAt)));
  };

  const confirm = (record) => {
    const { path, updated_at } = record;
    if (path !== rootOf(path) && !records.find(rootOf(path))) return;
    const held = records.find(path);
    const isAmended = held?.updated_at === updated_at;
    arrivals.receive([record], { askedAt: 0, isPresumed: isAmended || !updated_at });
    // The version that it was laid over may already have been a later one.
    if (isAmended && records.find(path) !== held) doubts.raise(path);
  };

  return {
    ...persistence,
    subscribe,
    onChange: arrivals.onChange,
    find: records.find,
    known: records.known,
    listOf: lists.get,
    lists: lists.all,
    rowsOf: lists.rowsOf,
    use: lists.use,
    pin: retention.pin,
    isStale: arrivals.isStale,
    pathsToCheck: () => [...doubts.open(), ...doubts.wanted()],

    /** Taken before a request, and given back with its answer. */
    mark,

    /** Takes the server's `rows` for a spec, from its top or from `after`, and facts for its List. */
    answer: publishing((spec, { rows, after, ...facts }, askedAt = mark()) => {
      lists.note(spec, { edge: null, ...facts, ...(!after && { askedAt }) });
      if (spec.id) answerRecord(`${spec.path}/${spec.id}`, rows[0], askedAt);
      else answerList(spec, { rows, after }, askedAt);
    }),

    /** Keeps one record, from a version that was stored elsewhere unless the copy has its own. */
    hold: publishing((spec, record) => {
      lists.note(spec, {});
      arrivals.receive([record], { askedAt: 0 });
    }),

    answerRecord: publishing(answerRecord),
    receive: publishing((changed, askedAt) => arrivals.receive(changed, { askedAt })),
    note: publishing(lists.note),
    drop: publishing((spec) => lists.remove({ spec })),
    doubt: publishing(doubts.raise),
    /** A directory needs no checking, because its records never leave anyone's sight. */
    doubtAll: publishing(() =>
      retention.outsideDirectories().forEach(({ path }) => doubts.raise(path)),
    ),
    expire: publishing(arrivals.expire),
    expireCounts: publishing(arrivals.expireCounts),

    /** Has a record that is not held read once. It tells no listener, so a render may call it. */
    want: (path) => arrivals.hasDeparted(path) || doubts.want(path),

    /**
     * Stores the result of an operation, and resolves once that would survive a restart. A direct
     * write gives the held record with its values, or a new record with an `updated_at` of 0.
     */
    confirm: storing(confirm),

    /** The server has said that a record is out of sight. That may be old news, so it is checked. */
    forget: storing((path) => {
      arrivals.depart(path);
      if (path === rootOf(path)) doubts.want(path);
    }),
  };
};

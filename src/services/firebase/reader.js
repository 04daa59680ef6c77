import { onIdTokenChanged } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { recordOf } from '#domain/records/stored';
import { withDeadline } from '../deadline.js';
import { createQueries } from './queries.js';

const recordsIn = (snapshot) =>
  (snapshot.docs ?? [snapshot]).flatMap((each) => recordOf(each) ?? []);

// A listener's every answer holds all of its documents, of which few have changed.
const createConverter = () => {
  const records = new Map();
  return (snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') records.delete(doc.id);
      else records.set(doc.id, recordOf(doc));
    }
    return snapshot.docs.map(({ id }) => records.get(id));
  };
};

/**
 * Answers query specs, and only ever from the server: offline, the full SDK's own cache says that
 * nothing exists. Listeners need that SDK. Everything else is a plain request through the lite one.
 */
export const createReader = ({ db, liteDb, auth: firebaseAuth }, { auth, call }) => {
  let tokenIssuedAt = 0;
  onIdTokenChanged(firebaseAuth, async (login) => {
    const token = await login?.getIdTokenResult().catch(() => null);
    if (token) tokenIssuedAt = Date.parse(token.issuedAtTime);
  });

  const [live, once] = [createQueries(full, db), createQueries(lite, liteDb)];
  // Rules deny a record that does not exist just as they deny a hidden one. Signed out, they deny all.
  const isOutOfSight = (spec, error) =>
    spec.id && error.code === 'permission-denied' && auth.userId();

  const servedPage = async ({ name, action, values }, range) =>
    (await call(name, { action, values: { ...values, ...range } })).records;

  return {
    page: async (spec, range) => {
      if (spec.servedBy) return servedPage(spec.servedBy, range);
      try {
        return recordsIn(
          await withDeadline((spec.id ? lite.getDoc : lite.getDocs)(once.sourceOf(spec, range))),
        );
      } catch (error) {
        if (isOutOfSight(spec, error)) return [];
        throw error;
      }
    },

    totals: async (spec) => {
      // A count is served by its list's own index. A sum needs another, whatever the sort.
      const source = spec.sum ? once.unsorted(spec) : once.sourceOf(spec);
      const wanted = { count: lite.count(), ...(spec.sum && { sum: lite.sum(spec.sum) }) };
      return (await withDeadline(lite.getAggregate(source, wanted))).data();
    },

    watch: (spec, range, { onRecords, onLive, onError }) => {
      const convert = spec.id ? recordsIn : createConverter();
      return full.onSnapshot(
        live.sourceOf(spec, range),
        { includeMetadataChanges: true },
        (snapshot) => {
          const records = convert(snapshot);
          onLive?.(!snapshot.metadata.fromCache);
          if (!snapshot.metadata.fromCache) onRecords(records);
        },
        (error) => (isOutOfSight(spec, error) ? onRecords([]) : onError(error)),
      );
    },

    /** A time that the server's clock is known to have passed, whatever the phone's says. */
    pastServerTime: () => tokenIssuedAt,

    reconnect: () => Promise.all([full.disableNetwork(db), full.enableNetwork(db)]),
  };
};

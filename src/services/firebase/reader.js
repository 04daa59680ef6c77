import {
  Timestamp,
  and,
  collection,
  count,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getAggregateFromServer,
  getDocFromServer,
  getDocs,
  limit as limitTo,
  onSnapshot,
  or,
  orderBy,
  query,
  startAfter,
  sum,
  where,
} from 'firebase/firestore';
import { Problem } from '#domain/Problem';
import { serverWordOf } from '#domain/search';
import { isTimeField, recordOf } from '#domain/stored';
import { rangeFieldsOf, sortFieldsOf } from '#sync/copy/querySpec';
import { withDeadline } from '../deadline.js';

// Exact to the microsecond, or a cursor would skip or repeat records written together.
const valueOf = (field, value) => {
  if (typeof value !== 'number' || !isTimeField(field)) return value;
  const seconds = Math.floor(value / 1000);
  return new Timestamp(seconds, Math.round((value - seconds * 1000) * 1000) * 1000);
};

const filterOf = ([field, operator, value]) => where(field, operator, valueOf(field, value));

const filtered = (db, { path, where: all = [], anyOf = [], search = '' }) => {
  const word = serverWordOf(search);
  const filters = [
    ...all.map(filterOf),
    ...(word ? [where('search_words', 'array-contains', word)] : []),
    ...(anyOf.length > 0 ? [or(...anyOf.map(filterOf))] : []),
  ];
  return query(collection(db, path), and(...filters));
};

const sorted = (db, spec, { after, limit } = {}) => {
  const fields = sortFieldsOf(spec);
  return query(
    filtered(db, spec),
    ...[...fields, documentId()].map((field) => orderBy(field, spec.orderBy[1])),
    ...(after
      ? [startAfter(...fields.map((field) => valueOf(field, after[field])), after.id)]
      : []),
    ...(limit ? [limitTo(limit)] : []),
  );
};

const recordsIn = (snapshot) =>
  (snapshot.docs ?? [snapshot]).flatMap((each) => recordOf(each) ?? []);

/** Answers query specs from the server, and never from Firestore's own empty offline cache. */
export const createReader = (db, auth) => {
  const refOf = ({ path, id }) => doc(db, path, id);
  // Rules deny a record that does not exist just as they deny a hidden one. Signed out, they deny all.
  const isOutOfSight = (spec, error) =>
    spec.id && error.code === 'permission-denied' && auth.userId();

  return {
    page: async (spec, range) => {
      try {
        const snapshot = await withDeadline(
          spec.id ? getDocFromServer(refOf(spec)) : getDocs(sorted(db, spec, range)),
        );
        if (snapshot.metadata.fromCache) throw new Problem('offline');
        return recordsIn(snapshot);
      } catch (error) {
        if (isOutOfSight(spec, error)) return [];
        throw error;
      }
    },

    watch: (spec, range, { onRecords, onLive, onError }) =>
      onSnapshot(
        spec.id ? refOf(spec) : sorted(db, spec, range),
        { includeMetadataChanges: true },
        (snapshot) => {
          onLive?.(!snapshot.metadata.fromCache);
          if (!snapshot.metadata.fromCache) onRecords(recordsIn(snapshot));
        },
        (error) => (isOutOfSight(spec, error) ? onRecords([]) : onError(error)),
      ),

    totals: async (spec) => {
      // A sort would cost another index, but a range is served by the list's own.
      const source = rangeFieldsOf(spec).length > 0 ? sorted(db, spec) : filtered(db, spec);
      const wanted = { count: count(), ...(spec.sum && { sum: sum(spec.sum) }) };
      return (await withDeadline(getAggregateFromServer(source, wanted))).data();
    },

    reconnect: () => Promise.all([disableNetwork(db), enableNetwork(db)]),
  };
};

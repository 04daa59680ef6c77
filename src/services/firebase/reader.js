import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { recordOf } from '#domain/records/stored';
import { rangeFieldsOf } from '#sync/copy/querySpec';
import { withDeadline } from '../deadline.js';
import { createQueries } from './queries.js';

const recordsIn = (snapshot) =>
  (snapshot.docs ?? [snapshot]).flatMap((each) => recordOf(each) ?? []);

/**
 * Answers query specs, and only ever from the server: offline, the full SDK's own cache says that
 * nothing exists. Listeners need that SDK. Everything else is a plain request through the lite one.
 */
export const createReader = ({ db, liteDb }, auth) => {
  const [live, once] = [createQueries(full, db), createQueries(lite, liteDb)];
  // Rules deny a record that does not exist just as they deny a hidden one. Signed out, they deny all.
  const isOutOfSight = (spec, error) =>
    spec.id && error.code === 'permission-denied' && auth.userId();

  return {
    page: async (spec, range) => {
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
      // A sort would cost another index, but a range is served by the list's own.
      const source = rangeFieldsOf(spec).length > 0 ? once.sourceOf(spec) : once.unsorted(spec);
      const wanted = { count: lite.count(), ...(spec.sum && { sum: lite.sum(spec.sum) }) };
      return (await withDeadline(lite.getAggregate(source, wanted))).data();
    },

    watch: (spec, range, { onRecords, onLive, onError }) =>
      full.onSnapshot(
        live.sourceOf(spec, range),
        { includeMetadataChanges: true },
        (snapshot) => {
          onLive?.(!snapshot.metadata.fromCache);
          if (!snapshot.metadata.fromCache) onRecords(recordsIn(snapshot));
        },
        (error) => (isOutOfSight(spec, error) ? onRecords([]) : onError(error)),
      ),

    reconnect: () => Promise.all([full.disableNetwork(db), full.enableNetwork(db)]),
  };
};

import { visitQueriesFor } from '../../../domain/hours/queries.js';
import { recordOf, toStored } from '../../../domain/records/stored.js';

export const queryOf = (db, { path, where = [], orderBy }) =>
  where
    .reduce(
      (query, [field, operator, value]) => query.where(field, operator, toStored(value, field)),
      db.collection(path),
    )
    .orderBy(...orderBy);

/** The records of each named query spec, as a transaction sees them. */
export const readEach = async (db, transaction, specs) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(specs).map(async ([name, spec]) => [
        name,
        (await transaction.get(queryOf(db, spec))).docs.map(recordOf),
      ]),
    ),
  );

export const readVisits = async (db, transaction, parts, userId) =>
  Object.values(await readEach(db, transaction, visitQueriesFor(parts, userId))).flat();

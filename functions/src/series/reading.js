import { ID_PATTERN, kindNameOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { standInsOf } from '../../../domain/schedule/cover.js';
import { withScheduleFields } from '../../../domain/schedule/ownChanges.js';
import { peopleOf, versionsOf } from '../../../domain/schedule/rules.js';
import { unique, without } from '../../../domain/shared/values.js';
import { findAll, readAll, whereAmong } from '../shared/firestore.js';

// Rules cannot look at every value of an absence's covers.
const idsAmong = (values) =>
  unique(values.filter((value) => typeof value === 'string' && ID_PATTERN.test(value)));

const readEach = async (db, collection, ids) => {
  const refs = idsAmong(ids).map((id) => db.doc(`${collection}/${id}`));
  return refs.length > 0 ? (await db.getAll(...refs)).flatMap((doc) => recordOf(doc) ?? []) : [];
};

export const lastingTo = (db, collection, day) =>
  db.collection(collection).where('last_day', '>=', day);

/** The profiles and absences of some people, of their stand-ins, and so on. */
const readPeople = async (db, ids, today, known = []) => {
  const wanted = without(idsAmong(ids), known);
  if (wanted.length === 0) return [];
  const [profiles, found] = await Promise.all([
    readEach(db, 'profiles', wanted),
    findAll(whereAmong(lastingTo(db, 'absences', today), 'user_id', wanted)),
  ]);
  const absences = found.map(recordOf);
  const others = await readPeople(db, absences.flatMap(standInsOf), today, [...known, ...wanted]);
  return [...profiles, ...absences, ...others];
};

const peopleOn = ({ assignee_ids, usual_ids, own_changes }) => [
  ...assignee_ids,
  ...usual_ids,
  ...(own_changes.crew?.added ?? []).map(({ user_id }) => user_id),
];

const NAMED_IN = { series: peopleOf, absences: standInsOf };

/**
 * Every record that decides what is wanted of some series and orders, from the day `since`. Whoever
 * was named in some `former` versions is read too, since they may have lost work.
 */
export const readSchedule = async (db, { series, orders }, { today, since, former = [] }) => {
  const lacking = without(
    orders.map(({ series_id }) => series_id),
    series.map(({ id }) => id),
  );
  const allSeries = [...series, ...(await readEach(db, 'series', lacking))];
  const placed = [...allSeries.flatMap(versionsOf), ...orders];
  const people = [
    ...allSeries.flatMap(peopleOf),
    ...former.flatMap((record) => NAMED_IN[kindNameOf(record.path)]?.(record) ?? []),
    ...orders.map(withScheduleFields).flatMap(peopleOn),
  ];
  const idsIn = (field) => placed.map((each) => each[field]);
  const others = await Promise.all([
    readPeople(db, people, today),
    readEach(db, 'clients', idsIn('client_id')),
    readEach(db, 'sites', idsIn('site_id')),
    readAll(lastingTo(db, 'closures', since)),
  ]);
  return [...allSeries, ...others.flat()];
};

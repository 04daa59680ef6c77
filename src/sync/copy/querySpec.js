import { hashKey } from '@tanstack/react-query';
import { collectionOf, idOf } from '#domain/records/paths';
import { searchFor, searchTextOf } from '#domain/records/search';
import { oncePerObject } from '#domain/shared/remembering';
import { pick, unique } from '#domain/shared/values';

/**
 * What to read, as plain data, so that the server and the copy answer it alike.
 *
 * @typedef {object} Spec
 * @property {string} path The collection.
 * @property {string} [id] One record, instead of a list.
 * @property {[string, string, *][]} [where] Filters that must all hold.
 * @property {[string, string, *][]} [anyOf] Filters of which one must hold.
 * @property {string} [search] Typed words.
 * @property {[string, 'asc' | 'desc']} [orderBy]
 * @property {number} [limit] How many rows are read at a time.
 * @property {string} [keep] A name under which its records stay on the phone unasked.
 * @property {string} [followedBy] The time that dates the changes worth hearing, if not `updated_at`.
 * @property {boolean} [seldomChanges] This directory is not worth asking after at every launch.
 * @property {{ name: string, action: string, values: object }} [servedBy] The call that gives its pages.
 * @property {boolean} [isTotals] Only its count is wanted, with the total of the field `sum`.
 */

/** The `keep` of lists that give way to the user's own work, in storage and at launch. */
export const DIRECTORY = 'directory';

export const recordSpec = (path) => ({ path: collectionOf(path), id: idOf(path) });

// Every mounted list looks itself up at each change, and hashing would be most of that work.
export const keyOf = oncePerObject((spec) => hashKey([spec.path, spec.keep ?? spec]));

const ordered = (compare) => (value, bound) => value != null && compare(value, bound);

const RANGES = {
  '<': ordered((value, bound) => value < bound),
  '<=': ordered((value, bound) => value <= bound),
  '>': ordered((value, bound) => value > bound),
  '>=': ordered((value, bound) => value >= bound),
};

const OPERATORS = {
  ...RANGES,
  '==': (value, wanted) => value === wanted,
  in: (value, options) => options.includes(value),
  'array-contains': (values, wanted) => Boolean(values?.includes(wanted)),
};

const rangeFieldsOf = ({ where = [] }) =>
  where.filter(([, operator]) => operator in RANGES).map(([field]) => field);

/** Firestore sorts by every field that has a range, and then by id. */
export const sortFieldsOf = (spec) => unique([spec.orderBy[0], ...rangeFieldsOf(spec)]);

/** Where a record stands in a list. */
export const positionOf = (spec, record) => pick(record, [...sortFieldsOf(spec), 'id']);

/** Where a full page ends. Null for a short one, which ends its list. */
export const edgeOf = (spec, rows, limit) =>
  rows.length === limit ? positionOf(spec, rows.at(-1)) : null;

export const matcherOf = ({ id, where = [], anyOf = [], search = '' }) => {
  if (id) return (record) => record.id === id;
  const isFound = searchFor(search);
  return (record) => {
    const holds = ([field, operator, value]) => OPERATORS[operator](record[field], value);
    return (
      !record.deleted &&
      where.every(holds) &&
      (anyOf.length === 0 || anyOf.some(holds)) &&
      (!search || isFound(searchTextOf(record)))
    );
  };
};

export const comparatorOf = (spec) => {
  const fields = [...sortFieldsOf(spec), 'id'];
  const sign = spec.orderBy[1] === 'desc' ? -1 : 1;
  return (a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    if (!field) return 0;
    return a[field] === null || (b[field] !== null && a[field] < b[field]) ? -sign : sign;
  };
};

/** A list's rows among some records, as far as the position `edge` if there is one. */
export const rowsAmong = (records, spec, edge) => {
  const [matches, compare] = [matcherOf(spec), comparatorOf(spec)];
  return records
    .filter((record) => matches(record) && (!edge || compare(record, edge) <= 0))
    .sort(compare);
};

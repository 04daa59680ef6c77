import { searchFor, searchTextOf } from '#domain/records/search';
import { unique } from '#domain/shared/values';

/*
 * A spec says what to read, as plain data, so that the server and the offline copy answer it alike:
 *   path     the collection
 *   id       one record, instead of a list
 *   where    [field, operator, value] filters that must all hold
 *   anyOf    filters of which one must hold
 *   search   typed words
 *   orderBy  [field, 'asc' | 'desc']
 *   keep     a name under which it is held whole and never evicted
 *   whole    held whole, not a page at a time
 *   limit    at most this many
 */

const ordered = (compare) => (value, bound) => value != null && compare(value, bound);

const RANGES = {
  '<': ordered((value, bound) => value < bound),
  '<=': ordered((value, bound) => value <= bound),
  '>=': ordered((value, bound) => value >= bound),
};

const OPERATORS = {
  ...RANGES,
  '==': (value, wanted) => value === wanted,
  in: (value, options) => options.includes(value),
  'array-contains': (values, wanted) => Boolean(values?.includes(wanted)),
};

export const rangeFieldsOf = ({ where = [] }) =>
  where.filter(([, operator]) => operator in RANGES).map(([field]) => field);

/** Firestore sorts by every field that has a range, and then by id. */
export const sortFieldsOf = (spec) => unique([spec.orderBy[0], ...rangeFieldsOf(spec)]);

export const matcherOf = ({ id, where = [], anyOf = [], search = '' }) => {
  if (id) return (record) => record.id === id;
  const isFound = searchFor(search);
  return (record) => {
    const holds = ([field, operator, value]) => OPERATORS[operator](record[field], value);
    return (
      !record.deleted &&
      where.every(holds) &&
      (anyOf.length === 0 || anyOf.some(holds)) &&
      isFound(searchTextOf(record))
    );
  };
};

export const comparatorOf = (spec) => {
  if (spec.id) return () => 0;
  const fields = [...sortFieldsOf(spec), 'id'];
  const sign = spec.orderBy[1] === 'desc' ? -1 : 1;
  return (a, b) => {
    const field = fields.find((name) => a[name] !== b[name]);
    if (!field) return 0;
    return a[field] === null || (b[field] !== null && a[field] < b[field]) ? -sign : sign;
  };
};

/**
 * An answer's records with newer versions worked in: each is added, replaced or taken out as the
 * spec says. One that sorts past the loaded pages is left for paging to find. The same array comes
 * back if nothing changed.
 */
export const mergeInto = ({ spec, records, more }, versions) => {
  if (versions.length === 0) return records;
  const [matches, compare] = [matcherOf(spec), comparatorOf(spec)];
  const last = more && records.at(-1);
  const entering = versions.filter(
    (record) => matches(record) && (!last || compare(record, last) <= 0),
  );
  const ids = new Set(versions.map(({ id }) => id));
  const staying = records.filter(({ id }) => !ids.has(id));
  if (entering.length === 0 && staying.length === records.length) return records;

  const merged = [...staying, ...entering].sort(compare);
  const isSame =
    merged.length === records.length && merged.every((record, at) => record === records[at]);
  return isSame ? records : merged;
};

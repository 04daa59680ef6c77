import { DESK_ROLES, ROLES } from '../people/roles.js';

/**
 * One way to be allowed to read a kind's records. A kind lists them all as its `readers`.
 *
 * @typedef {object} Reader
 * @property {string[]} roles Who can read this way.
 * @property {(person: object) => [string, '==' | 'array-contains', *]} [filterFor] Which records
 *   they then read, as a query filter. Without one, they read all.
 */

export const everyone = { roles: ROLES };
export const deskStaff = { roles: DESK_ROLES };
export const admins = { roles: ['admin'] };

export const personIn = (field) => ({ roles: ROLES, filterFor: ({ id }) => [field, '==', id] });

export const peopleIn = (field) => ({
  roles: ROLES,
  filterFor: ({ id }) => [field, 'array-contains', id],
});

export const everyoneIf = (field, value) => ({
  roles: ROLES,
  filterFor: () => [field, '==', value],
});

/** Filters of which one must hold: an empty list if the person reads all, null if they read none. */
export const readFiltersOf = (readers, person) => {
  const theirs = readers.filter(({ roles }) => roles.includes(person.role));
  if (theirs.length === 0) return null;
  return theirs.every(({ filterFor }) => filterFor)
    ? theirs.map(({ filterFor }) => filterFor(person))
    : [];
};

export const isReaderOf = (readers, person, record) => {
  const filters = readFiltersOf(readers, person);
  const holds = ([field, operator, value]) =>
    operator === '==' ? record[field] === value : Boolean(record[field]?.includes(value));
  return filters !== null && (filters.length === 0 || filters.some(holds));
};

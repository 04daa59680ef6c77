/** Equality filters for the values that are given. Null is a value; undefined is none. */
export const equalTo = (values) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, Array.isArray(value) ? 'in' : '==', value]);

// Firestore's limit on a query's `in` values and `anyOf` filters, multiplied together.
const MOST_ALTERNATIVES = 30;

/** How many values a further `in` filter on a spec can have. */
export const mostValuesIn = ({ where, anyOf = [] }) => {
  const sets = [anyOf, ...where.filter(([, test]) => test === 'in').map(([, , values]) => values)];
  return sets.reduce((most, set) => Math.floor(most / (set.length || 1)), MOST_ALTERNATIVES);
};

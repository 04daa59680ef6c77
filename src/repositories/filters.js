/** Equality filters for the values that are given. Null is a value; undefined is none. */
export const equalTo = (values) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, Array.isArray(value) ? 'in' : '==', value]);

/** Firestore's limit on a query's `in` values and `anyOf` filters, multiplied together. */
export const MOST_ALTERNATIVES = 30;

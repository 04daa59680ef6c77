/** Equality filters for the values that are given. Null is a value; undefined is none. */
export const equalTo = (values) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, Array.isArray(value) ? 'in' : '==', value]);

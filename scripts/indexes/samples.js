export const A_DAY = '2027-01-11';

/** Every way to leave out each filter or give it one of its values. */
export const combinations = (options) =>
  Object.entries(options).reduce(
    (sets, [name, values]) =>
      sets.flatMap((set) => [undefined, ...values].map((value) => ({ ...set, [name]: value }))),
    [{}],
  );

/** An unsorted query for one value of each field. */
export const matching = (path, ...fields) => ({
  path,
  where: fields.map((field) => [field, '==', null]),
});

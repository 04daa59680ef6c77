/** The total of each of some fields over some rows. */
export const sumsOf = (rows, fields) =>
  Object.fromEntries(
    fields.map((field) => [field, rows.reduce((sum, row) => sum + row[field], 0)]),
  );

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

/** The total of each of some fields over some rows. */
export const sumsOf = (rows, fields) =>
  Object.fromEntries(fields.map((field) => [field, sumOf(rows, (row) => row[field])]));

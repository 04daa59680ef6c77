export const pick = (object, keys) =>
  Object.fromEntries(keys.map((key) => [key, object[key] ?? null]));

// Every value of every record that is read passes through this, so it makes no pairs.
export const mapValues = (object, convert) => {
  const mapped = { ...object };
  for (const key of Object.keys(object)) mapped[key] = convert(object[key], key);
  return mapped;
};

export const unique = (items) => [...new Set(items)];

/** Of the items that share a key, the last takes the place of the first. */
export const uniqueBy = (items, keyOf) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

export const uniqueById = (items) => uniqueBy(items, ({ id }) => id);

export const indexById = (items) => new Map(items.map((item) => [item.id, item]));

export const chunksOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const without = (items, others) => items.filter((item) => !others.includes(item));

export const isObject = (value) => typeof value === 'object' && value !== null;

/** Deep equality for JSON values, where a missing field equals null. */
export const same = (a = null, b = null) => {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  return Object.keys({ ...a, ...b }).every((key) => same(a[key], b[key]));
};

export const differingFields = (record, values) =>
  Object.keys(values).filter((field) => !same(record[field], values[field]));

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

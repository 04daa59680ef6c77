import { groupBy } from '#domain/shared/values';
import { fieldsOf } from './shapes.js';

// An override replaces the indexes that every field has by itself, so they are declared again.
const AUTOMATIC = [
  { order: 'ASCENDING' },
  { order: 'DESCENDING' },
  { arrayConfig: 'CONTAINS' },
].map((mode) => ({ ...mode, queryScope: 'COLLECTION' }));

export const describeIndex = ({ collectionGroup, queryScope, fields }) => {
  const columns = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${(order ?? arrayConfig).toLowerCase()}`,
  );
  const scope = queryScope === 'COLLECTION' ? '' : ' group';
  return `${collectionGroup}${scope} (${columns.join(', ')})`;
};

export const indexOf = (shape) => ({
  collectionGroup: shape.collectionGroup,
  queryScope: shape.queryScope,
  fields: fieldsOf(shape),
});

// The only merging that is relied on: that of plain equalities with no sort.
const isAutomatic = (shape) =>
  shape.queryScope === 'COLLECTION' &&
  (fieldsOf(shape).length === 1 ||
    (shape.sorted.length === 0 && shape.matched.every(({ order }) => order)));

const inOrderOfKeys = (groups) => [...groups.keys()].sort().map((key) => groups.get(key));

const overridesFor = (singles, expiringFields) => {
  const wishes = [
    ...singles.map(({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] }) => ({
      collectionGroup,
      fieldPath,
      indexes: [{ ...mode, queryScope }],
    })),
    ...expiringFields.map(([collectionGroup, fieldPath]) => ({
      collectionGroup,
      fieldPath,
      ttl: true,
      indexes: [],
    })),
  ];
  const byField = groupBy(wishes, (wish) => `${wish.collectionGroup} ${wish.fieldPath}`);
  return inOrderOfKeys(byField).map((alike) => ({
    ...Object.assign({}, ...alike),
    indexes: [...AUTOMATIC, ...alike.flatMap(({ indexes }) => indexes)],
  }));
};

/** The contents of firestore.indexes.json: an exact index for each shape that needs one. */
export const indexFileFor = (shapes, expiringFields = []) => {
  const needed = shapes.filter((shape) => !isAutomatic(shape)).map(indexOf);
  const indexes = inOrderOfKeys(groupBy(needed, describeIndex)).map(([index]) => index);
  return {
    indexes: indexes.filter(({ fields }) => fields.length > 1),
    fieldOverrides: overridesFor(
      indexes.filter(({ fields }) => fields.length === 1),
      expiringFields,
    ),
  };
};

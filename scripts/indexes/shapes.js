import { ROLES } from '#domain/people/roles';
import { unique, without } from '#domain/shared/values';
import { appQueriesOf, serverQueries } from './listedQueries.js';

const EQUALITIES = ['==', 'in'];
const MEMBERSHIPS = ['array-contains', 'array-contains-any'];

const sortedBy = (direction) => (fieldPath) => ({
  fieldPath,
  order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
});

/**
 * All of a query that decides its index: `{ collectionGroup, queryScope, matched, sorted }`. The
 * last two hold index fields: those that must have a value, in any order, and then the sort.
 * Every index ends with the id, so that is in neither.
 */
const shapeOf = ({ path, group, orderBy = [], sum }, filters) => {
  const fieldsWhere = (isWanted) =>
    unique(filters.filter(([, operator]) => isWanted(operator)).map(([field]) => field));
  const equal = fieldsWhere((operator) => EQUALITIES.includes(operator)).sort();
  const arrays = fieldsWhere((operator) => MEMBERSHIPS.includes(operator));
  const ranges = fieldsWhere((operator) => ![...EQUALITIES, ...MEMBERSHIPS].includes(operator));
  // A total is asked for without its list's sort.
  const [first, direction] = sum ? [] : orderBy;
  const sorts = first ? [first, ...ranges] : [...ranges.sort(), sum];
  return {
    collectionGroup: path.split('/').at(-1),
    queryScope: group ? 'COLLECTION_GROUP' : 'COLLECTION',
    matched: [
      ...arrays.map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
      ...without(equal, ['id']).map(sortedBy('asc')),
    ],
    sorted: without(unique(sorts.filter(Boolean)), ['id']).map(sortedBy(direction)),
  };
};

/** Firestore runs each branch of an `or` as a query of its own. */
export const shapesOf = ({ where = [], anyOf = [], search, ...spec }) => {
  const common = [...where, ...(search ? [['search_words', 'array-contains']] : [])];
  const branches = anyOf.length > 0 ? anyOf.map((filter) => [...common, filter]) : [common];
  return branches.map((filters) => shapeOf(spec, filters));
};

export const fieldsOf = ({ matched, sorted }) => [...matched, ...sorted];

const sampleUserIn = (role) => ({ id: role, path: `profiles/${role}`, role, active: true });

export const listedShapes = () =>
  [...ROLES.map(sampleUserIn).flatMap(appQueriesOf), ...serverQueries].flatMap(shapesOf);

import * as kinds from '../kinds/index.js';
import { titleIn } from '../reporting/categories.js';
import { ID_PATTERN, kindNameOf, rootOf } from './paths.js';
import { isReaderOf, readFiltersOf } from './readers.js';

/** Every kind, by the name of its collection. */
export const KINDS = new Map(Object.entries(kinds));

export const kindOf = (path) => KINDS.get(kindNameOf(path));

/** The names of the kinds that declare a property. */
export const kindsWith = (property) =>
  [...KINDS.keys()].filter((name) => KINDS.get(name)[property]);

export const isRecordPath = (path) => {
  const [top, topId = '', child, childId = '', ...rest] = path.split('/');
  if (!KINDS.has(top) || KINDS.get(top).parents || !ID_PATTERN.test(topId)) return false;
  if (child === undefined) return true;
  return (
    rest.length === 0 && !!KINDS.get(child)?.parents?.includes(top) && ID_PATTERN.test(childId)
  );
};

/** Whoever may read a top-level record may read what lies under it. */
export const canRead = (person, root) =>
  isReaderOf(kindOf(rootOf(root.path)).readers, person, root);

/** What someone put under a record stays theirs to read, unless that record is guarded. */
export const readsOwnPart = (person, part) =>
  part.path !== rootOf(part.path) &&
  part[kindOf(part.path).owner] === person.id &&
  !kindOf(rootOf(part.path)).isGuarded;

/** The query for all that a person may read of a top-level kind, or null if they may read none. */
export const readableBy = (person, collection) => {
  const filters = readFiltersOf(KINDS.get(collection).readers, person);
  if (!filters) return null;
  const [where, anyOf] = filters.length > 1 ? [[], filters] : [filters, []];
  return { path: collection, where, anyOf };
};

/** The paths of the records that some of a record's values point at. */
export const referencesOf = (path, values) =>
  Object.entries(kindOf(path).refersTo ?? {}).flatMap(([field, target]) =>
    [values[field] ?? []]
      .flat()
      .map((id) => (typeof target === 'string' ? `${target}/${id}` : target(id, values))),
  );

/** How to name a record to a user once the record itself is out of sight. */
export const subjectOf = (record) => {
  const title_es = titleIn('es', record);
  return {
    title: record[kindOf(record.path).titleField] ?? null,
    number: record.number ?? null,
    ...(title_es !== record.title && { title_es }),
  };
};

/** The stored fields of a new record, from what its creator entered. Throws if that is invalid. */
export const newRecordFields = (path, input, actor) => {
  const { schema, initial, owner } = kindOf(path);
  const values = schema.validateSync(input, { stripUnknown: true });
  return { ...values, ...initial?.(values, { path, actor }), ...(owner && { [owner]: actor.id }) };
};

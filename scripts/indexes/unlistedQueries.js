import { isDeepStrictEqual } from 'node:util';
import { unique } from '#domain/shared/values';
import { describeIndex } from './indexFile.js';
import { listedShapes } from './shapes.js';

export const indexesUsedIn = async (emulatorUrl, projectId) => {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${emulatorUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator’s index report answered ${response.status}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
};

const isIndexOf = (index, { collectionGroup, queryScope, matched, sorted }) =>
  index.collectionGroup === collectionGroup &&
  index.queryScope === queryScope &&
  isDeepStrictEqual(new Set(index.fields.slice(0, matched.length)), new Set(matched)) &&
  isDeepStrictEqual(index.fields.slice(matched.length), sorted);

/** Describes the queries that the Firestore emulator has run and no file in queries/ lists. */
export const unlistedQueriesIn = async (emulatorUrl, projectIds) => {
  const shapes = listedShapes();
  const used = await Promise.all(projectIds.map((id) => indexesUsedIn(emulatorUrl, id)));
  const unlisted = used.flat().filter((index) => !shapes.some((shape) => isIndexOf(index, shape)));
  return unique(unlisted.map(describeIndex)).sort();
};

import { readdirSync } from 'node:fs';
import { uniqueBy } from '#domain/shared/values';
import { keyOf } from '#sync/copy/querySpec';
import { START, changesOf } from '#sync/reads/changes';

/**
 * Each file in queries/ lists one module's queries, as specs with sample values, and may export:
 *   app(user)  all that the app can ask for that user
 *   server     those of functions and scripts that use two fields or more, or a collection group
 *              (`group: true`). Their `orderBy` is optional.
 *   expiring   by collection, the field whose time has Firestore delete a document
 */
const modules = await Promise.all(
  readdirSync(new URL('queries', import.meta.url)).map((name) => import(`./queries/${name}`)),
);

/** With the query for the changes of each collection that is listed, which keeps its lists live. */
export const appQueriesOf = (user) => {
  const listed = modules.flatMap(({ app }) => app?.(user) ?? []);
  const changes = listed
    .filter(({ id }) => !id)
    .map(({ path, followedBy }) => changesOf(user, path, START, followedBy));
  return [...listed, ...uniqueBy(changes, keyOf)];
};

export const serverQueries = modules.flatMap(({ server = [] }) => server);

export const expiringFields = modules.flatMap(({ expiring = {} }) => Object.entries(expiring));

import { readdirSync } from 'node:fs';
import { unique } from '#domain/shared/values';
import { changesOf } from '#sync/reads/changes';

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
  const paths = unique(listed.filter(({ id }) => !id).map(({ path }) => path));
  return [...listed, ...paths.map((path) => changesOf(user, path))];
};

export const serverQueries = modules.flatMap(({ server = [] }) => server);

export const expiringFields = modules.flatMap(({ expiring = {} }) => Object.entries(expiring));

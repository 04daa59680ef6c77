import { readdirSync } from 'node:fs';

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

export const appQueriesOf = (user) => modules.flatMap(({ app }) => app?.(user) ?? []);

export const serverQueries = modules.flatMap(({ server = [] }) => server);

export const expiringFields = modules.flatMap(({ expiring = {} }) => Object.entries(expiring));

import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';

export const siteDirectory = { path: 'sites', keep: DIRECTORY, orderBy: ['name', 'asc'] };

export const siteOperations = {
  create: ({ user, newId }, values) => createOperation(user, `sites/${newId()}`, values),
  edit: (context, site, values) => changeOperation(site, 'edit', values),
  archive: (context, site, archived) => changeOperation(site, 'archive', { archived }),
};

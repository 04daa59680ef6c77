import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';

export const clientDirectory = { path: 'clients', keep: DIRECTORY, orderBy: ['name', 'asc'] };

export const clientOperations = {
  create: ({ user, newId }, values) => createOperation(user, `clients/${newId()}`, values),
  edit: (context, client, values) => changeOperation(client, 'edit', values),
  changeContact: (context, client, change) => changeOperation(client, 'changeContact', change),
  archive: (context, client, archived) => changeOperation(client, 'archive', { archived }),
};

import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';

export const clientDirectory = { path: 'clients', keep: DIRECTORY, orderBy: ['name', 'asc'] };

export const clientOperations = {
  create: ({ user, newId }, values) => createOperation(user, `clients/${newId()}`, values),
  edit: (context, client, values) => changeOperation(client, 'edit', values),
  setContacts: (context, client, contacts) => changeOperation(client, 'setContacts', { contacts }),
  archive: (context, client, archived) => changeOperation(client, 'archive', { archived }),
};

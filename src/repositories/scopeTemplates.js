import { reviseChecklist } from '#domain/jobs/checklist';
import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';

export const templateDirectory = {
  path: 'scopeTemplates',
  keep: DIRECTORY,
  orderBy: ['name', 'asc'],
};

export const templateOperations = {
  create: ({ user, newId }, values) => createOperation(user, `scopeTemplates/${newId()}`, values),
  edit: ({ newId }, template, { name, checklist }) =>
    changeOperation(template, 'edit', {
      name,
      checklist: reviseChecklist(template, checklist, newId()),
    }),
  remove: (context, template) => changeOperation(template, 'delete'),
};

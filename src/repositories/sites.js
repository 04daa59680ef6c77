import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { guideOperations } from './guides.js';

export const siteDirectory = { path: 'sites', keep: DIRECTORY, orderBy: ['name', 'asc'] };

export const siteOperations = {
  create: (context, values) => {
    const id = context.newId();
    const create = createOperation(context.user, `sites/${id}`, values);
    return [
      create,
      guideOperations.edit(context, { ...create.values, id, path: create.path }, null, values),
    ];
  },
  edit: (context, site, guide, values) => [
    changeOperation(site, 'edit', values),
    guideOperations.edit(context, site, guide, values),
  ],
  /** Of all the `sites`, makes those with these `ids` a person's to supervise, and no others. */
  supervise: (context, person, sites, ids) =>
    sites
      .filter(({ id, supervisor_id }) => ids.includes(id) !== (supervisor_id === person.id))
      .map((site) =>
        changeOperation(site, 'edit', { supervisor_id: ids.includes(site.id) ? person.id : null }),
      ),
  moveTo: (context, site, position) => changeOperation(site, 'edit', position),
  archive: (context, site, archived) => changeOperation(site, 'archive', { archived }),
};

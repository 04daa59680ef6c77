import { TALLIED_FROM } from '#domain/hours/buildings';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';
import { madeIn, ordersIn } from './periods.js';

// Only desk staff may make these queries. A `place` is `{ site_id }`, `{ client_id }` or neither.

const path = 'inspections';
const WHEN_MADE = ['tapped_at', 'sent_at', 'created_at'];

export const inspectionsAt = (place) => ({
  path,
  where: equalTo(place),
  orderBy: ['tapped_at', 'desc'],
});

export const scorecardsAt = (place) => ({
  path: 'scorecards',
  where: equalTo(place),
  orderBy: ['created_at', 'asc'],
});

/** All that a client's report is made from. Of a ticket, it holds only what may be printed. */
export const reviewSources = (zone, period, client_id) => {
  const { where, made } = madeIn(zone, period);
  const theirs = {
    made,
    where: [...equalTo({ client_id }), ...where],
    orderBy: ['created_at', 'desc'],
  };
  return {
    orders: { ...ordersIn(zone, period, client_id), only: [...TALLIED_FROM, 'inspection_id'] },
    tickets: {
      path: 'tickets',
      ...theirs,
      only: ['number', 'title', 'category', 'site_id', 'status', ...WHEN_MADE, 'resolved_at'],
    },
    inspections: {
      path,
      ...theirs,
      only: ['site_id', 'areas', 'follow_ups', 'voided', ...WHEN_MADE],
    },
  };
};

const about = (site) => ({ subject: { title: site?.name ?? null, number: null } });

export const inspectionOperations = {
  /** `photos` are files on the disk, each with the `id` that a line knows it by. */
  finish: ({ user, newId }, site, { photos, ...values }) => {
    const create = createOperation(user, `${path}/${newId()}`, values, about(site));
    const uploads = photos
      .filter(({ id }) => create.values.photo_ids.includes(id))
      .map(({ id, media, ...photo }) =>
        createOperation(user, `${create.path}/photos/${id}`, photo, { media, ...about(site) }),
      );
    return [create, ...uploads];
  },
  followUp: (context, site, inspection, values) =>
    changeOperation(inspection, 'followUp', values, about(site)),
  makeVoid: (context, site, inspection, values) =>
    changeOperation(inspection, 'makeVoid', values, about(site)),
  restore: (context, site, inspection) => changeOperation(inspection, 'restore', {}, about(site)),
};

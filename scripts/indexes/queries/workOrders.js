import { mostPlacesFor, orderList, orderNumbered } from '#repositories/workOrders';
import { A_DAY, combinations, matching } from '../samples.js';

const filtersFor = (user) =>
  combinations({
    status: ['unfinished', 'completed'],
    assignee: [user.id],
    client: ['c'],
    from: [A_DAY],
    before: [A_DAY],
  });

// As many sites as a search may ask for, so that the limit is tried too.
const atMostSites = (user, filters) => ({
  ...filters,
  site: Array.from({ length: mostPlacesFor(user, filters) }, (_, index) => `s${index}`),
});

export const app = (user) => [
  ...filtersFor(user)
    .filter(({ from, before }) => !from || !before)
    .flatMap((filters) => (filters.client ? [filters] : [filters, atMostSites(user, filters)]))
    .map((filters) => orderList(user, filters)),
  orderNumbered(user, 1),
  orderList(user, { ticket: 'own' }),
];

export const server = [matching('workOrders', 'series_id', 'status')];

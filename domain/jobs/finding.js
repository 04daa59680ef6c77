import { searchFor } from '../records/search.js';

/** The order number in "2301" or "#2301", or null. */
export const orderNumberIn = (typed) => {
  const digits = /^#?\s*(\d{1,9})$/.exec(typed.trim())?.[1];
  return digits ? Number(digits) : null;
};

/**
 * The buildings whose name, client or else address some typed words match, within any `client` or
 * `site` that is already chosen. They are given as `{ filter, ids }`, by client where that says the same.
 */
export const placesNamedBy = (typed, { clients, sites }, chosen) => {
  const isFound = searchFor(typed);
  const names = new Map(clients.map(({ id, name }) => [id, name]));
  const nameOf = (site) => `${site.name} ${names.get(site.client_id) ?? ''}`;
  const isChosen = (filter, id) => !chosen[filter] || chosen[filter] === id;

  const open = sites.filter(
    (site) => isChosen('site', site.id) && isChosen('client', site.client_id),
  );
  const byName = open.filter((site) => isFound(nameOf(site)));
  const found =
    byName.length > 0 ? byName : open.filter((site) => isFound(`${nameOf(site)} ${site.address}`));
  const clientIds = clients
    .filter(({ id, name }) => !chosen.site && isChosen('client', id) && isFound(name))
    .map(({ id }) => id);

  return found.every(({ client_id }) => clientIds.includes(client_id))
    ? { filter: 'client', ids: clientIds }
    : { filter: 'site', ids: found.map(({ id }) => id) };
};

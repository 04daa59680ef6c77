import { compareText } from '../shared/compareText.js';
import { indexById } from '../shared/values.js';
import { calendarDateIn, clockTimeIn } from '../time/zones.js';

/** A table for `csvOf`, from rows that are objects. Its headings are in the language of `t`. */
export const tableOf = (columns, rows, { t, sortedBy = [] }) => {
  const compare = (a, b) =>
    sortedBy.reduce((order, key) => order || compareText(a[key] ?? '', b[key] ?? ''), 0);
  return [
    columns.map((column) => t(`exports:column.${column}`)),
    ...[...rows].sort(compare).map((row) => columns.map((column) => row[column] ?? null)),
  ];
};

/** How an export writes people, places and times. It also carries `t`, `zone` and `now`. */
export const sheetFor = (directories, { t, zone, now }) => {
  const [staff, clients, sites] = ['staff', 'clients', 'sites'].map((name) =>
    indexById(directories[name]),
  );
  const nameOf = (id) => {
    const person = staff.get(id);
    return id && (person && !person.erased ? person.full_name : t('common:formerEmployee'));
  };
  const dayOf = (at) => calendarDateIn(zone, at);
  return {
    ...{ t, zone, now, nameOf, dayOf },
    momentOf: (at) => (at ? `${dayOf(at)} ${clockTimeIn(zone, at)}` : null),
    placeOf: ({ client_id, site_id }) => ({
      client: clients.get(client_id)?.name,
      site: sites.get(site_id)?.name,
    }),
  };
};

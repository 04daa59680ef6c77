import { wordingOf } from '../scope/wording.js';
import { without } from '../shared/values.js';

const category = (title, title_es, priority = 'normal') => ({ title, title_es, priority });

export const SUPPLIES = 'supplies';

/** What can be reported from a job with no typing, each with the ticket that it makes. */
export const CATEGORIES = {
  dispenser: category('Broken dispenser', 'Dispensador roto'),
  leak: category('Water leak', 'Fuga de agua', 'high'),
  drain: category('Clogged toilet or drain', 'Inodoro o desagüe tapado'),
  light: category('Light out', 'Luz fundida'),
  access: category('Door, lock or alarm', 'Puerta, llave o alarma', 'high'),
  damage: category('Damage', 'Daños'),
  equipment: category('Broken equipment', 'Equipo averiado'),
  pests: category('Pests', 'Plagas'),
  other: category('Other problem', 'Otro problema'),
  [SUPPLIES]: category('Supplies needed', 'Faltan suministros'),
};

export const PROBLEMS = without(Object.keys(CATEGORIES), [SUPPLIES]);

/** A ticket's title, in its reader's language while it is still its category's. */
export const titleIn = (language, { title, category: name }) =>
  title && title === CATEGORIES[name]?.title
    ? wordingOf(CATEGORIES[name], language, 'title')
    : title;

/** The ticket for what was reported from a job. It is nobody's, so it opens no guide to anyone. */
export const ticketFrom = (order, report) => ({
  ...report,
  title: CATEGORIES[report.category].title,
  priority: CATEGORIES[report.category].priority,
  client_id: order.client_id,
  site_id: order.site_id,
  order_id: order.id,
});

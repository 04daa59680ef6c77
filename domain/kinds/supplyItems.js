import { object } from 'yup';
import { editAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { isDeskStaff } from '../people/roles.js';
import { everyone } from '../records/readers.js';
import { itemNames } from '../reporting/supplies.js';
import { uniqueById } from '../shared/values.js';

/** What every company can ask for from its first day. A record with the same id replaces one. */
export const STARTER_ITEMS = [
  ['liners', 'Trash liners', 'Bolsas de basura'],
  ['towels', 'Paper towels', 'Toallas de papel'],
  ['toilet-paper', 'Toilet paper', 'Papel higiénico'],
  ['soap', 'Hand soap', 'Jabón de manos'],
  ['disinfectant', 'Disinfectant', 'Desinfectante'],
  ['glass-cleaner', 'Glass cleaner', 'Limpiavidrios'],
  ['floor-cleaner', 'Floor cleaner', 'Limpiador de pisos'],
  ['bowl-cleaner', 'Toilet cleaner', 'Limpiador de inodoros'],
  ['gloves', 'Gloves', 'Guantes'],
  ['mop-heads', 'Mop heads', 'Repuestos de trapeador'],
  ['cloths', 'Cloths', 'Trapos'],
  ['vacuum-bags', 'Vacuum bags', 'Bolsas de aspiradora'],
].map(([id, name, name_es]) => ({ id, path: `supplyItems/${id}`, name, name_es, archived: false }));

/** The company's list: the starters as it has changed them, then its own items. */
export const supplyListOf = (stored) => uniqueById([...STARTER_ITEMS, ...stored]);

const schema = object({ ...itemNames, archived: field.flag() });

export const supplyItems = {
  owner: 'created_by',
  schema,
  readers: [everyone],
  titleField: 'name',
  actions: { edit: editAction({ schema, allowed: isDeskStaff }) },
};

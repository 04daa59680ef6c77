import { withIds } from '../../domain/jobs/checklist.js';
import { readLines } from '../../domain/jobs/checklistText.js';
import { bareLine } from '../../domain/jobs/enteredLines.js';

/** Lines from rows that are each a text, or `[text, its Spanish, how often]`. */
export const bilingual = (rows) =>
  withIds(
    rows
      .map((row) => [row].flat())
      .map(([text, text_es, frequency]) =>
        bareLine({ ...readLines(text)[0], text_es, ...frequency }),
      ),
  );

const TRASH = ['Empty trash and recycling', 'Vaciar la basura y el reciclaje'];
const VACUUM = ['Vacuum carpets and mats', 'Aspirar alfombras y tapetes'];

export const NIGHTLY_OFFICE = [
  ['Offices:', 'Oficinas'],
  TRASH,
  VACUUM,
  ['Wipe desks and door handles', 'Limpiar escritorios y manijas'],
  ['Restrooms and kitchen:', 'Baños y cocina'],
  ['Clean and restock restrooms', 'Limpiar y surtir los baños'],
  ['Mop the kitchen', 'Trapear la cocina'],
  ['Before you leave:', 'Antes de salir'],
  ['Lights off, doors locked', 'Apagar las luces y cerrar con llave'],
];

export const BANK_BRANCH = bilingual([
  ['Lobby:', 'Vestíbulo'],
  TRASH,
  VACUUM,
  ['Wipe the teller counters', 'Limpiar los mostradores de las cajas'],
  [
    'Clean the ATM and its glass',
    'Limpiar el cajero automático y su vidrio',
    { every: 'week', weekdays: [2, 4] },
  ],
  ['Burnish the floor', 'Abrillantar el piso', { every: 'quarter' }],
  ['Offices:', 'Oficinas'],
  ['Wipe desks and door handles', 'Limpiar escritorios y manijas'],
  ['Dust blinds and vents', 'Sacudir persianas y rejillas', { every: 'month' }],
]);

/** The branch's weekly line, as not done on a day. */
export const leftUndoneOn = (day) => ({
  [BANK_BRANCH.find(({ every }) => every === 'week').id]: {
    due_on: day,
    offered_on: day,
    done_on: null,
  },
});

export const seedScopes = ({ seeder, people }) =>
  seeder.add('scopeTemplates', people.ruben, {
    id: 'bank-branch',
    name: 'Bank branch',
    checklist: BANK_BRANCH,
  });

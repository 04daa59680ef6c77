import { tellsActivity } from '../cells.js';
import {
  SECOND_SURNAME,
  anyOf,
  keepBest,
  meaningOfHeading,
  nameOf,
  wordsOfHeading,
} from '../columns.js';

const PERSON =
  'employee|emp|ee|staff|worker|associate|person|(team |staff )?member|cleaner|empleado|trabajador';

const LEAVING = 'termination|term|separation|release|dismissal|^(employment )?end|exit|left';

// The first that fits decides, so "Employee #" is no name, and "Position status" no position.
export const HEADINGS = [
  [
    null,
    anyOf(
      'emergency|emergencia|supervisors?|managers?|reports|spouse|middle|fax|marital|filing|civil',
    ),
  ],
  ['email', anyOf('e ?mails?|emailaddress|correo')],
  [
    'phone',
    anyOf('phones?|phonenumber|telephone|tel|mobile|cell|telefono|celular|movil|contact number'),
  ],
  ['username', anyOf('user ?name|usuario')],
  [
    'ended',
    anyOf(
      `inactive|archived|terminated|baja|(${LEAVING}) date|date (of )?(${LEAVING})|^last day( of \\w+)?$`,
    ),
  ],
  ['status', anyOf('status|active|estatus|estado|activo')],
  [
    'payrollId',
    anyOf(
      `(${PERSON}|payroll|file|badge) ?(id|number|no|num|code)|^id$|nomina|(numero|no|id) de empleado`,
    ),
  ],
  [null, anyOf('id|number|code|date|fecha')],
  ['role', anyOf('role|access|rol')],
  ['language', anyOf('language|idioma')],
  ['position', anyOf('position|(job ?)?title|puesto|cargo')],
  ['name', /\b(first\b.*\blast|last\b.*\bfirst|nombres? y apellidos?)\b/],
  ['first', anyOf('first ?name|given name|^first$|^nombres$')],
  ['secondLast', SECOND_SURNAME],
  ['last', anyOf('last ?name|surname|family name|^last$|apellidos?|paterno')],
  ['name', nameOf(`${PERSON}|full|legal|payroll|display`)],
  ['name', /^(name|nombre( completo| visible)?)$/],
];

// A cleaner's "work phone" is usually the office's.
const MOBILE = anyOf('mobile|cell|celular|movil');
const PREFERRED = anyOf('work|business|legal|payroll|file|job|trabajo');
const AVOIDED = anyOf('personal|home|other|preferred');

const rankOf = (column, meaning) => {
  if (meaning === 'status') return Number(tellsActivity(column));
  const words = wordsOfHeading(column.heading);
  if (MOBILE.test(words)) return 2;
  return Number(PREFERRED.test(words)) - Number(AVOIDED.test(words));
};

export const guessMeanings = (columns) => {
  const found = columns.map(({ heading }) => meaningOfHeading(heading, { headings: HEADINGS }));
  return keepBest(found, (at) => rankOf(columns[at], found[at]));
};

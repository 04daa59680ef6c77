import * as field from '../input/fields.js';
import { comparableOf } from '../records/search.js';
import { isStillToCome } from './dates.js';

const NOTHING = /^(#?n\/?a|none|null|no|no e-?mail|unknown|ninguno|no tiene|sin correo|[-–—?.]*)$/i;
const FAX = /fax:?[\d ().+-]+/gi;
const PHONE_LABEL =
  /\(?\b(phone|mobile|cell|work|home|main|office|tel|tel[eé]fono|celular|m[oó]vil)\b[.:)]*/gi;

const ACTIVE = /^(active|activ[oa]|current|yes|y|si|true|1|a)$/;
const INACTIVE = new RegExp(
  [
    '^(no|n|false|falso|0|i)$',
    '^(ex|left|lost|ended|former|quit|baja)\\b',
    '^(in ?activ|no[nt]? ?(activ|employed)|no longer|archiv|deactivat|disabled|deleted|cancel|closed)',
    '^(?!activ).*\\b(terminat|termed|dismiss|fired|laid off|separat|resign|retired|deceased|despedid|renunci)',
  ].join('|'),
);
// Payroll systems write a date that is not set as 00/00/0000.
const NEGATIVE = /^(no|n|false|falso|[0 ]+)$/;

const PHONE = field.phone();
const EMAIL = field.email();

export const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** Empty for the words that people type where there is nothing to say. */
export const unlessNothing = (cell) => (NOTHING.test(cell) ? '' : cell);

/** The cell, or where it says nothing the first line of `spares` with an e-mail or a phone number. */
export const orSpare = (cell, spares) =>
  unlessNothing(cell) || (spares.split('\n').find((spare) => /@|\d{3}\D?\d{4}/.test(spare)) ?? '');

/** Some exports write a zip code, an id or a phone number as an amount: "60,601.00". */
export const plainDigitsOf = (cell) =>
  cell.replace(/^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/, (_, whole) => whole.replaceAll(',', ''));

export const bareEmailOf = (cell) =>
  unlessNothing(cell).replace(/^mailto:|^[^<>@]*<([^<>]+)>$/i, '$1');

const barePhoneOf = (cell) =>
  plainDigitsOf(unlessNothing(cell))
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(FAX, '')
    .replace(PHONE_LABEL, '')
    .trim();

/** Reads the cells that a row can do without. One that is not valid is left out, and adds to `notes`. */
export const optionalCells = () => {
  const notes = [];
  const read = (key, bareOf, isValid) => (cell) => {
    const value = bareOf(cell);
    if (!value || isValid(value)) return value;
    notes.push({ key, value: cell });
    return '';
  };
  // Two seven-digit numbers are short enough to pass for one long one.
  const isOneNumber = (value) =>
    PHONE.isValidSync(value) && !/^(\d{3}[.-]\d{4}\s*){2}$/.test(value);
  return {
    notes,
    phone: read('phone', barePhoneOf, isOneNumber),
    email: read('email', bareEmailOf, (value) => EMAIL.isValidSync(value)),
  };
};

// A status may follow its code: "T - Terminated".
const statusWordsOf = (cell) => comparableOf(cell).replace(/^\w (?=\w{3})/, '');

/** Whether a column's values say who is active, as "Marital status" or "Status: Full time" do not. */
export const tellsActivity = ({ samples }) =>
  samples.map(statusWordsOf).some((word) => ACTIVE.test(word) || INACTIVE.test(word));

/** Which of a row's cells marks it inactive, if one does: "status" or "ended". */
export const inactiveMarkOf = ({ status, ended }, headings, today) => {
  // "T" is "terminated" as a status, but "true" under a heading such as "Active".
  const initial = /activ/i.test(headings.status) ? 'f' : 't';
  const words = statusWordsOf(status);
  if (words === initial || INACTIVE.test(words)) return 'status';
  if (isStillToCome(ended, headings.ended, today)) return null;
  // Someone who was hired again keeps their old leaving date.
  const isBack = ACTIVE.test(words) && /\d\D+\d/.test(ended);
  return unlessNothing(ended) && !NEGATIVE.test(comparableOf(ended)) && !isBack ? 'ended' : null;
};

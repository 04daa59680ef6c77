import { NAME_SUFFIX, suggestUsername } from '../../people/usernames.js';
import { comparableOf } from '../../records/search.js';
import {
  bareEmailOf,
  joined,
  optionalCells,
  orSpare,
  unlessNothing,
  plainDigitsOf,
} from '../cells.js';
import { isDisplayHeading } from '../columns.js';

const ROLE_NAMES = {
  field:
    /^(field|field staff|((day|night|lead) )?(cleaner|janitor|custodian|porter)|housekeeper|(floor|carpet|window) tech(nician)?|crew lead|campo|personal de campo|limpieza)$/,
  supervisor: /^(supervisora?|supervision|manager|gerente)$/,
  office: /^(office|office staff|sales|oficina|ventas)$/,
  admin: /^(admin|administrator|administradora?|administracion)$/,
};
const LANGUAGE_NAMES = { en: /^(en|english|ingles)$/, es: /^(es|spanish|espanol)$/ };

const SURNAME_FIRST = new RegExp(
  `^([^,]+), ?(?! ?${NAME_SUFFIX}$)([^,]+?)(?:,?( ${NAME_SUFFIX}))?$`,
  'i',
);

// Each of these belongs to one person only.
const IDENTIFIERS = ['email', 'payroll_id', 'username'];

// An unknown word is passed on as it is, for the schema to refuse.
const choiceOf = (typed, names) =>
  Object.keys(names).find((key) => names[key].test(comparableOf(typed))) ??
  (unlessNothing(typed) || undefined);

const fullNameOf = ({ name, first, last, secondLast }, isSurnameFirst) => {
  const surnames = joined(' ', last, unlessNothing(secondLast));
  if (first && (last || !name)) return joined(' ', first, surnames);
  const whole = isSurnameFirst ? name.replace(SURNAME_FIRST, '$2 $1$3') : name;
  const has = (part) => `${whole} `.includes(` ${part} `);
  // Beside "Apellido", "Nombre" may be the first name alone.
  if (has(surnames)) return whole;
  return joined(' ', whole, has(last) ? secondLast : surnames);
};

const nameKeyOf = ({ full_name }) => comparableOf(full_name);

export const isSameName = (a, b) => nameKeyOf(a) === nameKeyOf(b);

/** Whether someone was added, but never got their invitation. */
export const awaitsInvitation = ({ active, email, invitation }) =>
  Boolean(active && email) && invitation === 'unsent';

export const rowReader = ({ headings, body }) => {
  // Payroll lists write "Ruiz, Ana". Among plain names, a comma is only part of one.
  const isSurnameFirst =
    !isDisplayHeading(headings.name) &&
    body.filter(({ name }) => SURNAME_FIRST.test(name)).length > body.length / 2;

  return (cells) => {
    const { notes, phone } = optionalCells();
    const full_name = fullNameOf(cells, isSurnameFirst);
    const email = bareEmailOf(orSpare(cells.email, cells.spareEmail));
    const values = {
      full_name,
      email,
      username: email ? null : cells.username || suggestUsername(full_name, new Set()),
      payroll_id: plainDigitsOf(unlessNothing(cells.payrollId)),
      position: cells.position,
      phone: phone(orSpare(cells.phone, cells.sparePhone)),
      role: choiceOf(cells.role, ROLE_NAMES),
      language: choiceOf(cells.language, LANGUAGE_NAMES),
    };
    return { values, notes };
  };
};

/** Gives `match(values, line, cells)`, which compares each row in turn with the staff and the rows above. */
export const rowMatcher = ({ staff = [] }) => {
  const holders = Object.fromEntries(IDENTIFIERS.map((field) => [field, new Map()]));
  const usernames = new Set();
  const namesakes = new Map();
  const remember = (person) => {
    for (const field of IDENTIFIERS) if (person[field]) holders[field].set(person[field], person);
    usernames.add(person.username);
    namesakes.set(nameKeyOf(person), [...(namesakes.get(nameKeyOf(person)) ?? []), person]);
  };
  staff.forEach(remember);

  const matchHolder = (values, field) => {
    const holder = holders[field].get(values[field]);
    if (isSameName(holder, values) || (field === 'email' && !holder.line))
      return awaitsInvitation(holder)
        ? { state: 'new', notes: [{ key: 'inviteAgain' }] }
        : { state: 'present' };
    const key = holder.line ? 'sameAsRow' : 'belongsTo';
    return { state: 'wrong', fault: { key, field, line: holder.line, name: holder.full_name } };
  };

  return (typed, line, cells) => {
    const given = { ...typed, username: cells.username && typed.username };
    const field = IDENTIFIERS.find((each) => holders[each].has(given[each]));
    if (field) return { values: given, ...matchHolder(given, field) };

    const differs = (person) => (each) =>
      person[each] && given[each] && person[each] !== given[each];
    const alike = (namesakes.get(nameKeyOf(given)) ?? []).filter(
      (person) => !IDENTIFIERS.some(differs(person)),
    );
    const hasOnlyName = IDENTIFIERS.every((each) => !given[each]);
    if (hasOnlyName && alike.some((person) => !person.email && !differs(person)('phone')))
      return { values: given, state: 'present' };

    const username = typed.email
      ? null
      : given.username || suggestUsername(typed.full_name, usernames);
    const values = { ...typed, username };
    remember({ ...values, line });
    if (alike.length === 0) return { values, state: 'new' };
    const name = joined(' · ', alike[0].full_name, alike[0].email ?? alike[0].username);
    return { values, state: 'twin', notes: [{ key: 'twin', name }] };
  };
};

import { tellsActivity } from '../cells.js';
import {
  SECOND_SURNAME,
  anyOf,
  keepBest,
  meaningOfHeading,
  nameOf,
  withMeaning,
  wordsOfHeading,
} from '../columns.js';

const EMAIL = 'e ?mails?|emailaddress|correo';
const PHONE =
  'phones?|phonenumber|telephone|tel|mobile|cell|telefono|celular|movil|contact (number|no)';
const NOTES = 'notes?|instructions|comments?|memo|notas?|comentarios';
const CLIENT = 'client|customer|cust|account|acct|display|tenant|cliente';
const COMPANY = 'company|business|organi[sz]ation|empresa|compania';
const SITE =
  '(job |service |work |client |customer )?(site|location|building|bldg|facility|property|branch|store|school)|jobsite|sitio|edificio|sucursal|ubicacion';

const ofOtherContact = (words) =>
  new RegExp(
    `^(?=.*\\b((other|secondary|second) contact|contact 2|otro contacto)\\b).*\\b(${words})\\b`,
  );

// The first that fits decides, so "E-mail address" is no street, and "Customer #" no name.
export const HEADINGS = [
  [null, anyOf('fax|web|website|url|ip|date|since|type|balance|tax|country|county|pais|fecha')],
  [null, anyOf('sales ?(rep|person)|account manager')],
  ['otherEmail', ofOtherContact(EMAIL)],
  ['otherPhone', ofOtherContact(PHONE)],
  ['otherPosition', ofOtherContact('position|title|puesto|cargo')],
  ['otherName', ofOtherContact('contact|contacto')],
  ['email', anyOf(EMAIL)],
  ['phone', anyOf(PHONE)],
  ['lat', anyOf('lat|latitude|latitud')],
  ['lng', anyOf('lng|lon|longitude|longitud|^long$')],
  ['clientNotes', anyOf(`(${CLIENT}) (${NOTES})|notas del cliente`)],
  ['notes', anyOf(NOTES)],
  ['street', /\b(address|street)\b.* city .*(state|zip)/],
  ['city', anyOf('city|town|ciudad')],
  ['zip', anyOf('zip|zipcode|postal ?code|post ?code|codigo postal|^postal$|cp')],
  ['state', anyOf('state|province|estado|^st$')],
  [
    'unit',
    anyOf(
      '(address|addr|street|line|direccion|(ship|bill) to) [2-5]|suite|apt|^unit( number| no)?$',
    ),
  ],
  ['house', anyOf('(street|house) (number|no)')],
  [null, anyOf('id|number|no|num|code|ref|numero|codigo')],
  ['street', anyOf('\\w*address|addr|street|direccion|domicilio|calle|(ship|bill) to( 1)?$')],
  ['ended', anyOf('inactive|archived|inactivo|archivado')],
  ['status', anyOf('status|active|estatus|activo')],
  ['first', anyOf('first ?name|given name|^first$')],
  ['secondLast', SECOND_SURNAME],
  ['last', anyOf('last ?name|surname|apellidos?|paterno|^last$')],
  ['contact', anyOf('contact( name| person| 1)?$|contactname|contacto|attention|attn|poc')],
  ['site', nameOf(SITE)],
  ['client', nameOf(`${CLIENT}|${COMPANY}`)],
  ['client', /^(full ?name|name|nombre|razon social)$/],
];

const ADDRESS_PARTS = ['house', 'unit', 'city', 'state', 'zip'];
const SERVICE = anyOf(
  'service|shipping|ship|site|job|property|location|physical|delivery|servicio',
);
const BILLING = anyOf('billing|bill|mailing|invoice|remit|po|facturacion|fiscal');
const MAIN = anyOf(`main|primary|${CLIENT}`);
const BARE_NAME = HEADINGS.at(-1)[1];
const ADDRESS =
  /\b\d+\w?\s.{0,40}\b(st|street|ave?|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|way|ct|court|pl|place|plaza|pkwy|parkway|hwy|highway|cir|circle|broadway)\b|,\s*[a-z]{2},? \d{5}\b|^(calle|avenida)\s/i;

export const isCompanyHeading = (heading) => nameOf(COMPANY).test(wordsOfHeading(heading));

export const isGeneralNotesHeading = (heading) =>
  /^(notes?|comments?|memo|notas?|comentarios)$/.test(wordsOfHeading(heading));

const headingMeaningOf = (column) => {
  const meaning = meaningOfHeading(column.heading, { headings: HEADINGS });
  // "Estado" is both.
  return meaning === 'state' && tellsActivity(column) ? 'status' : meaning;
};

/** 1 for where the work is done, -1 for where the bill goes, and 0 if the heading does not say. */
const purposeOf = ({ heading }) => {
  const words = wordsOfHeading(heading);
  return BILLING.test(words) ? -1 : Number(SERVICE.test(words));
};

const rankOf = (column, meaning) => {
  const words = wordsOfHeading(column.heading);
  if (meaning === 'status') return Number(tellsActivity(column));
  return 2 * purposeOf(column) + Number(MAIN.test(words)) - Number(BARE_NAME.test(words));
};

/**
 * For each column, which part of the address in column `street` it holds, or null. A part goes with
 * the street of the same purpose or, if it names none, with the nearest street to its left.
 */
const partsOf = (columns, street) => {
  const meanings = columns.map(headingMeaningOf);
  const streets = [...columns.keys()].filter((at) => at === street || meanings[at] === 'street');
  const streetOf = (part) => {
    const purpose = purposeOf(columns[part]);
    const alike = streets.find((at) => purpose !== 0 && purposeOf(columns[at]) === purpose);
    if (alike !== undefined || purpose < 0) return alike;
    return streets.filter((at) => at < part).at(-1) ?? streets[0];
  };
  const parts = meanings.map((meaning, at) =>
    at !== street && ADDRESS_PARTS.includes(meaning) && streetOf(at) === street ? meaning : null,
  );
  return keepBest(parts, () => 0);
};

/** Like `withMeaning`, but an address brings its own city, state and zip along. */
export const changeMeaning = (meanings, column, meaning, columns) => {
  const changed = withMeaning(meanings, column, meaning);
  if (meaning !== 'street' && meaning !== 'spareAddress') return changed;
  const parts = partsOf(columns, column);
  return changed.map((current, at) => {
    if (meaning === 'spareAddress') return current ?? (parts[at] && meaning);
    return current && !ADDRESS_PARTS.includes(current) ? current : parts[at];
  });
};

export const guessMeanings = (columns) => {
  const found = columns.map(headingMeaningOf);
  let meanings = keepBest(found, (at) => rankOf(columns[at], found[at]));

  // Beside a client's own column, a bare "Name" is a person's.
  const name = columns.findIndex(
    ({ heading }, at) => !meanings[at] && BARE_NAME.test(wordsOfHeading(heading)),
  );
  if (name >= 0 && !meanings.includes('contact')) meanings = withMeaning(meanings, name, 'contact');

  const street = meanings.indexOf('street');
  return street < 0
    ? meanings.map((meaning) => (ADDRESS_PARTS.includes(meaning) ? null : meaning))
    : changeMeaning(meanings, street, 'street', columns);
};

const holdsAddresses = (column) =>
  headingMeaningOf(column) === 'street' ||
  column.samples.filter((sample) => ADDRESS.test(sample.slice(0, 300))).length * 2 >=
    column.samples.length;

/**
 * What must be settled next before importing, or null. `decided` lists the columns whose meaning
 * the user has chosen.
 */
export const questionOf = (columns, { meanings, owner, decided = [] }) => {
  if (!meanings.includes('client') && !owner) return { key: 'owner' };
  const isUnread = (at) =>
    !meanings[at] || (meanings[at] === 'site' && !meanings.includes('street'));
  // An answer about an address is an answer about its further lines too.
  const answered = decided
    .filter((at) => columns[at] && headingMeaningOf(columns[at]) === 'street')
    .map((street) => partsOf(columns, street));
  const isDecided = (at) => decided.includes(at) || answered.some((parts) => parts[at]);
  const column = columns.findIndex(
    (each, at) => isUnread(at) && !isDecided(at) && holdsAddresses(each),
  );
  return column < 0 ? null : { key: 'address', column };
};

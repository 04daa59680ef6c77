import { comparableOf } from '../records/search.js';

const GROUP = [
  'crew|shift|team|staff|route|region|territory|nights|weekends',
  'accounts|clients|customers|employees|cleaners|janitors|porters|supervisors|managers',
  'cuadrilla|turno|equipo|ruta|clientes|empleados|supervisores',
].join('|');

const QUALIFIER = [
  'day|night|overnight|morning|afternoon|evening|weekend|swing|graveyard|first|second|third',
  '(north|south)?(east|west)|north|south|side|central|downtown',
  'office|field|floor|carpet|window|cleaning|commercial|residential|medical|retail',
  'full|part|time|new|current|former|(in)?active',
  'de|la|dia|noche|nocturno|tarde|manana|norte|sur',
  '\\d+(st|nd|rd|th)?|[a-z]',
].join('|');

const [IS_GROUP, IS_QUALIFIER] = [GROUP, QUALIFIER].map((words) => new RegExp(`^(${words})$`));

/** Whether a text heads a section, as "NIGHT CREW" does. A word that is not known may be a name. */
export const isSectionLabel = (text) => {
  const words = comparableOf(text).split(' ');
  const beginsWithInitial = /^[a-z]$/.test(words[0]);
  return (
    !beginsWithInitial &&
    words.some((word) => IS_GROUP.test(word)) &&
    words.every((word) => IS_GROUP.test(word) || IS_QUALIFIER.test(word))
  );
};

import { boolean, number, string } from 'yup';
import { isCalendarDate } from '../time/calendar.js';
import { MAX_AMOUNT, hasWholeCents, readAmount } from './money.js';
import { wellFormed } from './unicode.js';
import { ID_PATTERN } from '../records/paths.js';

// A message is `{ key, ...details }`: the app words it in the user's language.
export const REQUIRED = { key: 'required' };

export const TITLE_LENGTH = 120;
export const NOTE_LENGTH = 2000;
export const LONG_TEXT_LENGTH = 4000;

const YEAR_2100 = Date.UTC(2100, 0, 1);
const textOrNull = (value) =>
  typeof value === 'string' && value.trim() ? wellFormed(value) : null;
const optionalString = () => string().transform(textOrNull).trim().min(1).nullable().default(null);

export const text = (max) => optionalString().max(max, { key: 'tooLong', max });
export const requiredText = (max) => text(max).required(REQUIRED);
export const title = () => requiredText(TITLE_LENGTH);

export const reference = () => optionalString().matches(ID_PATTERN, { message: REQUIRED });
export const flag = (initial = false) => boolean().required().default(initial);
export const choice = (options, initial) =>
  string().oneOf(options, REQUIRED).required(REQUIRED).default(initial);

export const time = () =>
  number()
    .integer()
    .min(0, { key: 'date' })
    .max(YEAR_2100, { key: 'date' })
    .nullable()
    .default(null);

export const calendarDate = () =>
  optionalString().test('day', { key: 'date' }, (day) => day == null || isCalendarDate(day));

export const email = () =>
  text(254)
    .lowercase()
    .matches(/^[a-z0-9._%+'-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/, { message: { key: 'email' } });

export const phone = () =>
  text(40).matches(/^\+?[ ().-]*([0-9][ ().-]*){7,15}(,? ?(x|ext\.?) ?[0-9]{1,6})?$/i, {
    message: { key: 'phone' },
  });

export const coordinate = (limit) => {
  const message = { key: 'coordinate', limit };
  return number()
    .transform((value, typed) => {
      if (typeof typed !== 'string') return value;
      return typed.trim() ? Number(typed.replace(',', '.')) : null;
    })
    .typeError(message)
    .min(-limit, message)
    .max(limit, message)
    .nullable()
    .default(null);
};

export const amount = () =>
  number()
    .transform((value, typed) => (typeof typed === 'string' ? readAmount(typed).value : value))
    .typeError(({ originalValue }) => ({
      key: readAmount(String(originalValue)).ambiguous ? 'amountAmbiguous' : 'amount',
    }))
    .moreThan(0, { key: 'amountPositive' })
    .max(MAX_AMOUNT, { key: 'amountTooLarge' })
    .test('cents', { key: 'amountDecimals' }, (value) => value == null || hasWholeCents(value))
    .nullable()
    .default(null);

import { createInstance } from 'i18next';
import { remembering } from '../../../domain/shared/remembering.js';
import { mapValues } from '../../../domain/shared/values.js';
import en from '../locales/en.json' with { type: 'json' };
import es from '../locales/es.json' with { type: 'json' };

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  initAsync: false,
  // Pushes and e-mails are plain text.
  interpolation: { escapeValue: false },
});

export const languageOf = ({ language }) => language ?? 'en';

export const wordingFor = (person) => i18n.getFixedT(languageOf(person));

const DAY = { weekday: 'short', month: 'short', day: 'numeric' };
const FORMS = {
  day: DAY,
  moment: { ...DAY, hour: 'numeric', minute: '2-digit' },
  longDate: { dateStyle: 'long' },
};

const formatOf = remembering(
  (lng, form, timeZone) =>
    new Intl.DateTimeFormat(i18n.t('locale', { lng }), { ...FORMS[form], timeZone }),
);

/** Ways to write a time in a person's language. Each takes `(time, timeZone)`. */
export const dateFormatFor = (person) =>
  mapValues(
    FORMS,
    (parts, form) => (time, timeZone) =>
      formatOf(languageOf(person), form, timeZone).format(new Date(time)),
  );

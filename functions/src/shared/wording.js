import { createInstance } from 'i18next';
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

/** Ways to write a time in a person's language. Each takes `(time, timeZone)`. */
export const dateFormatFor = (person) => {
  const writing = (parts) => (time, timeZone) =>
    new Intl.DateTimeFormat(languageOf(person), { ...parts, timeZone }).format(new Date(time));
  return {
    day: writing(DAY),
    moment: writing({ ...DAY, hour: 'numeric', minute: '2-digit' }),
    longDate: writing({ dateStyle: 'long' }),
  };
};

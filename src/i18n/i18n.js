import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  en as pickerEnglish,
  es as pickerSpanish,
  registerTranslation,
} from 'react-native-paper-dates';
import { formatSize } from './format.js';
import { en } from './locales/en.js';
import { es } from './locales/es.js';

registerTranslation('en', pickerEnglish);
registerTranslation('es', pickerSpanish);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('size', formatSize);

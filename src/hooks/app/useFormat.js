import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { createFormat } from '#i18n/format';
import { useToday } from './useNow.js';

let latest = {};

const formatFor = (key, options) => {
  if (latest.key !== key) latest = { key, format: createFormat(options) };
  return latest.format;
};

/** One formatter for the whole app. It is renewed at midnight, when "Today" means another day. */
export const useFormat = () => {
  const { i18n } = useTranslation();
  const { currency } = useApp().services.company;
  const key = [i18n.language, useToday(), new Date().getTimezoneOffset()].join();
  return formatFor(key, { t: i18n.t, currency });
};

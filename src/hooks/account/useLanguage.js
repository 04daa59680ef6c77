import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { LANGUAGES } from '#domain/kinds/profiles';
import { useMe, usePreferences, useProfileActions } from './useAccount.js';

export const phoneLanguageOf = ({ region }) =>
  region.languages().find((code) => LANGUAGES.includes(code)) ?? 'en';

const useShownLanguage = (language) => {
  const { i18n } = useTranslation();
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);
};

/** Before sign-in, the language is the one chosen there, or else the phone's. */
export const useSignedOutLanguage = () => {
  const [{ language }, setPreferences] = usePreferences();
  const { services } = useApp();
  useShownLanguage(language ?? phoneLanguageOf(services));
  return (chosen) => setPreferences({ language: chosen });
};

/** After it, the language is the profile's, to which a choice made at sign-in is moved. */
export const useProfileLanguage = () => {
  const [{ language: chosen }, setPreferences] = usePreferences();
  const { services } = useApp();
  const { update } = useProfileActions();
  const stored = useMe().language;
  const language = chosen ?? stored ?? phoneLanguageOf(services);
  useShownLanguage(language);

  const adopt = useEffectEvent(async () => {
    if (language !== stored) await update({ language });
    if (chosen) await setPreferences({ language: null });
  });
  useEffect(() => void adopt().catch(services.report), [services]);
};

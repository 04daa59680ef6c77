import { useTranslation } from 'react-i18next';
import { optionsOf } from '#components/molecules/ChoiceField';
import { Segments } from '#components/molecules/Segments';
import { LANGUAGES } from '#domain/kinds/profiles';
import { useSignedOutLanguage } from '#hooks/account/useLanguage';

export const LanguageChoice = () => {
  const { t, i18n } = useTranslation();
  return (
    <Segments
      label={t('language')}
      options={optionsOf(LANGUAGES, (code) => t(`languages.${code}`))}
      value={i18n.language}
      onChange={useSignedOutLanguage()}
    />
  );
};

import { useTranslation } from 'react-i18next';
import { remembering } from '#domain/shared/remembering';
import { calendarDateIn } from '#domain/time/zones';
import { createCompanyFormat } from '#i18n/companyFormat';
import { useCompanyZone } from './useCompany.js';
import { useAsTimePasses } from './useNow.js';

const formatFor = remembering(createCompanyFormat);
const dateAt = remembering(calendarDateIn);

export const useCompanyFormat = () => formatFor(useTranslation().t('locale'), useCompanyZone());

/** The calendar date that it is in the company's zone. */
export const useCompanyToday = () => {
  const zone = useCompanyZone();
  return useAsTimePasses((now) => dateAt(zone, now));
};

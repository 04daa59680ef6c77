import { useTranslation } from 'react-i18next';
import { madeAt } from '#domain/changes/tapTimes';
import { calendarDateIn } from '#domain/time/zones';
import { useCompanyZone } from '#hooks/app/useCompany';
import { usePlace } from '#hooks/directory/useDirectory';
import { usePrintedPhotos, useShareReport } from '#hooks/reports/useReports';
import { inspectionReport } from '../../reports/inspectionReport.js';

/** Gives a function that makes an inspection's PDF on the phone and opens the share sheet. */
export const useInspectionReport = (inspection, photoList) => {
  const { t } = useTranslation('inspections');
  const { client, site } = usePlace(inspection);
  const [withPictures, share] = [usePrintedPhotos(), useShareReport()];
  const day = calendarDateIn(useCompanyZone(), madeAt(inspection));

  return async () =>
    share(`${t('one')} ${site?.name ?? ''} ${day}`, inspectionReport, {
      ...{ inspection, client, site },
      photos: inspection.photo_ids.length > 0 ? await withPictures(await photoList.readAll()) : [],
    });
};

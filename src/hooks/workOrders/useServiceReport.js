import { useTranslation } from 'react-i18next';
import { usePlace } from '#hooks/directory/useDirectory';
import { usePrintedPhotos, useShareReport } from '#hooks/reports/useReports';
import { serviceReport } from '../../reports/serviceReport.js';

/** Gives a function that makes a completed order's PDF on the phone and opens the share sheet. */
export const useServiceReport = (order, photoList, checklist) => {
  const { t } = useTranslation('reports');
  const { client, site } = usePlace(order);
  const withPictures = usePrintedPhotos();
  const share = useShareReport();

  return async () =>
    share(`${t('service')} ${order.number ?? ''}`, serviceReport, {
      ...{ order, client, site },
      checklist: await checklist.readAll(),
      photos: await withPictures(await photoList.readAll()),
    });
};

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { reviewOf } from '#domain/reports/clientReview';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useWholeRead } from '#hooks/data/useWholeRead';
import { useSites } from '#hooks/directory/useDirectory';
import { reviewSources } from '#repositories/inspections';
import { clientReport } from '../../reports/clientReport.js';
import { useShareReport } from './useReports.js';

/** The `reading` of a client's period and, once that is whole, its `figures` and `share(namedIds)`. */
export const useClientReport = (client, period) => {
  const { t } = useTranslation('review');
  const { company, clock } = useApp().services;
  const [format, share] = [useCompanyFormat(), useShareReport()];
  const reading = useWholeRead(reviewSources(company.zone, period, client.id));
  const { records } = reading;
  const sites = useSites().records.filter(({ client_id }) => client_id === client.id);
  const figures = useMemo(
    () => records && reviewOf(records, { sites: [], now: clock.now() }).overall,
    [records, clock],
  );

  return {
    reading,
    figures,
    share: (namedIds) => {
      const now = clock.now();
      return share(`${t('name')} ${client.name} ${period.first_day}`, clientReport, {
        ...{ client, now, periodName: format.period(period) },
        ...reviewOf(records, { sites, namedIds, now }),
      });
    },
  };
};

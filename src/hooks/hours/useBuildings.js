import { useMemo } from 'react';
import { tallyByBuilding } from '#domain/hours/buildings';
import { compareText } from '#domain/shared/compareText';
import { MINUTE } from '#domain/time/durations';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useCopy } from '#hooks/data/useSources';
import { useWholeRead } from '#hooks/data/useWholeRead';
import { outlinesIn } from '#repositories/periods';

/** Each building's Tally for a period, with the names of its `client` and `site`, in their order. */
export const useBuildings = (period) => {
  const zone = useCompanyZone();
  const reading = useWholeRead({ orders: outlinesIn(zone, period) });
  const orders = reading.records?.orders;
  const now = useAsTimePasses((time) => time - (time % (15 * MINUTE)));
  const clients = useCopy((copy) => copy.known('clients'));
  const sites = useCopy((copy) => copy.known('sites'));

  const tallies = useMemo(
    () =>
      orders &&
      tallyByBuilding(orders, now)
        .map((tally) => ({
          ...tally,
          ...period,
          client: clients.get(tally.client_id)?.name ?? '',
          site: sites.get(tally.site_id)?.name ?? '',
        }))
        .sort((a, b) => compareText(a.client, b.client) || compareText(a.site, b.site)),
    [orders, period, now, clients, sites],
  );
  return { tallies, reading };
};

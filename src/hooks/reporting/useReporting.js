import { useTranslation } from 'react-i18next';
import { isDeskStaff } from '#domain/people/roles';
import { titleIn } from '#domain/reporting/categories';
import { dayAfter } from '#domain/schedule/spans';
import { useUser } from '#hooks/account/useAccount';
import { showToast } from '#hooks/app/useFeedback';
import { useToday } from '#hooks/app/useNow';
import { useHeldRecords, usePagedList } from '#hooks/data/useList';
import { useIsOnline } from '#hooks/data/useSources';
import { useTicketActions } from '#hooks/tickets/useTickets';
import { ticketsAbout } from '#repositories/tickets';
import { orderList } from '#repositories/workOrders';

export const useTitle = (job) => titleIn(useTranslation().i18n.language, job);

/** Gives `send(order, report)`, which queues its ticket and says what happens next. */
export const useSendReport = () => {
  const { t } = useTranslation('reporting');
  const [{ report }, isOnline] = [useTicketActions(), useIsOnline()];
  return async (order, values) => {
    await report(order, values);
    showToast(t(isOnline ? 'sending' : 'queued'));
  };
};

/** The tickets about a visit. Field staff see only their own, which their phones hold. */
export const useTicketsAbout = (order) => {
  const user = useUser();
  const spec = ticketsAbout(user, order);
  const isWanted = isDeskStaff(user) && order.ticket_ids?.length > 0;
  const [paged, records] = [usePagedList(spec, { isWanted }), useHeldRecords(spec)];
  return isWanted ? paged : { records };
};

/** A place's latest orders up to today, done or not. */
export const useRecentVisits = ({ client_id, site_id }) =>
  usePagedList(
    orderList(useUser(), { client: client_id, site: site_id, before: dayAfter(useToday()) }),
  );

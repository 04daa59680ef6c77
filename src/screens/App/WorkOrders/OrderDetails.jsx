import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { hasMissedStart, isFinal } from '#domain/jobs/orderStatus';
import { wasClosedAsNoShow, wasDone, workedSpanOf } from '#domain/jobs/outcomes';
import { canCancelOrder, isOnCrew } from '#domain/jobs/permissions';
import { timeOnSiteOf } from '#domain/jobs/visitFlags';
import { wasWorkedAnyway } from '#domain/jobs/visits';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { FromInspection, InspectButton } from '#screens/App/Inspections/JobInspection';
import { JobHeading } from '#screens/App/Jobs/JobHeading';
import { PlaceGroup } from '#screens/App/Jobs/PlaceGroup';
import { OrderTickets, ReportLinks } from '#screens/App/Reporting/OrderReports';
import { CoverCallout, DeclineButton, DeclinedCallout } from '#screens/App/Schedule/OrderCover';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { CancelOrder } from './CancelOrder.jsx';
import { CrewTimes } from './CrewTimes.jsx';
import { FromTicket } from './FromTicket.jsx';
import { StartPosition } from './StartPosition.jsx';

const OrderTimes = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const format = useFormat();
  const navigation = useNavigation();
  const openSeries = isDeskStaff(useUser())
    ? () => navigation.navigate('Series', { id: order.series_id })
    : undefined;
  const { cancel_reason } = order;
  const { started_at, completed_at } = workedSpanOf(order);
  const length = completed_at && timeOnSiteOf(order);

  return (
    <RowGroup title={t('when')}>
      <ListRow icon="calendar" label={t('schedule')} title={format.shift(order)} />
      {order.repeat && (
        <ListRow
          icon="renew"
          label={t('repeats')}
          title={t(`repeat.${order.repeat}`)}
          onPress={openSeries}
        />
      )}
      {started_at && (
        <ListRow icon="start" label={t('startedAt')} title={format.moment(started_at)} />
      )}
      {order.start_lat !== null && <StartPosition order={order} />}
      {completed_at && (
        <ListRow
          icon="done"
          label={t('completedAt')}
          title={format.moment(completed_at)}
          detail={length && format.length(length)}
        />
      )}
      {cancel_reason && (
        <ListRow
          icon="cancel"
          label={t('cancelledBecause')}
          title={t(`cancelReason.${cancel_reason}`)}
        />
      )}
    </RowGroup>
  );
};

const WorkedCallout = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const standing = (wasDone(order) && 'done') || (wasClosedAsNoShow(order) && 'noShow');
  return (
    <Callout
      tone={standing === 'done' ? 'green' : 'amber'}
      icon="clock"
      title={t('worked.title')}
      body={t(`worked.${standing || order.status}`)}
    />
  );
};

export const OrderDetails = ({ order, signature }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  // Those with work to do there need the building first.
  const timesLead = order.visits.length > 0 && (isFinal(order) || !isOnCrew(user, order));
  return (
    <>
      <NoticesAbout path={order.path} />
      <JobHeading job={order} above={!order.number && t('numberPending')} />
      {isDeskStaff(user) && order.status === 'scheduled' && <CoverCallout order={order} />}
      <DeclinedCallout order={order} />
      {hasMissedStart(order) && (
        <Callout tone="amber" title={t('missed.title')} body={t('missed.body')} />
      )}
      {wasWorkedAnyway(order) && <WorkedCallout order={order} />}
      {order.ticket_id && <FromTicket order={order} />}
      <FromInspection job={order} />
      <OrderTimes order={order} />
      {timesLead && <CrewTimes order={order} />}
      <PlaceGroup job={order} />
      <ReportLinks order={order} />
      <OrderTickets order={order} />
      {!timesLead && <CrewTimes order={order} />}
      {signature}
      {order.started_at && <InspectButton kind="plain" site={order.site_id} order={order.id} />}
      <DeclineButton order={order} />
      {canCancelOrder(user, order) && <CancelOrder order={order} />}
    </>
  );
};

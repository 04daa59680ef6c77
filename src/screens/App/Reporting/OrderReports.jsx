import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { hasMissedStart, isFinal } from '#domain/jobs/orderStatus';
import { canWorkOrder, isOnCrew } from '#domain/jobs/permissions';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useTicketsAbout } from '#hooks/reporting/useReporting';
import { ShortList } from '#screens/App/Shared/ShortList';
import { TicketCard } from '#screens/App/Tickets/TicketCard';

/** The two ways to report from a job. Its crew keeps them afterwards, for what they notice on the way out. */
export const ReportLinks = ({ order }) => {
  const { t } = useTranslation('reporting');
  const [navigation, user] = [useNavigation(), useUser()];
  if (!canWorkOrder(user, order) && !isOnCrew(user, order)) return null;
  const open = (screen) => () => navigation.navigate(screen, { id: order.id });
  return (
    <RowGroup>
      <ListRow icon="warning" title={t('problem')} onPress={open('ProblemForm')} />
      <ListRow icon="supplies" title={t('needSupplies')} onPress={open('SuppliesForm')} />
    </RowGroup>
  );
};

/** The tickets about a visit. Once it is past, desk staff can add a client's complaint. */
export const OrderTickets = ({ order }) => {
  const { t } = useTranslation('reporting');
  const navigation = useNavigation();
  const list = useTicketsAbout(order);
  const add = isDeskStaff(useUser()) &&
    (isFinal(order) || hasMissedStart(order)) && {
      icon: 'ticket',
      label: t('complaint'),
      onPress: () =>
        navigation.navigate('TicketForm', {
          client: order.client_id,
          site: order.site_id ?? undefined,
          order: order.id,
        }),
    };
  if (list.records.length === 0 && !list.isLoading && !list.hasFailed && !list.isPartial)
    return add ? <Button kind="outline" {...add} /> : null;
  return <ShortList title={t('ticketsAbout')} list={list} Item={TicketCard} add={add} />;
};

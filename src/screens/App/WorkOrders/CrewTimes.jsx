import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { visitsOf } from '#domain/jobs/visitRecords';
import { isManager } from '#domain/people/roles';
import { groupBy, unique } from '#domain/shared/values';
import { useUser } from '#hooks/account/useAccount';
import { useAsTimePasses } from '#hooks/app/useNow';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { VisitRow } from './VisitRow.jsx';

/** An order's crew and whoever else worked on it, each with their times. */
export const CrewTimes = ({ order }) => {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const user = useUser();
  const byPerson = groupBy(visitsOf(order), ({ user_id }) => user_id);
  const people = unique([...byPerson.keys(), ...order.assignee_ids]);
  const isDue = useAsTimePasses(
    (now) => order.status !== 'scheduled' || order.scheduled_start < now,
  );
  const add = {
    label: t('add'),
    onPress: () => navigation.navigate('VisitForm', { id: order.id }),
  };
  const awaited = order.status === 'in_progress' && { detail: t('notHereYet') };

  return (
    <RowGroup title={t('workOrders:crew')} action={isManager(user) && isDue && add}>
      {people.flatMap(
        (id) =>
          byPerson
            .get(id)
            ?.map((visit) => <VisitRow key={visit.id} order={order} visit={visit} />) ?? (
            <PersonRow key={id} id={id} {...awaited} />
          ),
      )}
      {people.length === 0 && <ListRow icon="people" title={t('workOrders:noCrew')} />}
    </RowGroup>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { useFormat } from '#hooks/app/useFormat';
import { useStaff } from '#hooks/directory/useDirectory';
import { useRoutines } from '#hooks/sites/useRoutines';
import { describePattern } from '#i18n/describeSchedule';
import { SeriesPill } from '#screens/App/Schedule/SeriesCard';
import { PersonRow } from '#screens/App/Shared/PersonRow';

const RoutineRow = ({ routine: { id, outlook, order } }) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const format = useFormat();
  const job = outlook?.rule ?? order;
  const pattern = outlook ? describePattern(t, job) : t(`repeat.${job.repeat}`);
  const route = outlook ? ['Series', { id }] : ['Order', { id: job.id }];
  return (
    <ListRow
      icon="renew"
      title={job.title}
      detail={`${pattern} · ${format.hours(job)}`}
      trailing={
        outlook && outlook.state !== 'running' ? <SeriesPill state={outlook.state} /> : undefined
      }
      onPress={() => navigation.navigate(...route)}
    />
  );
};

export const SiteRoutines = ({ site }) => {
  const { t } = useTranslation('sites');
  const routines = useRoutines(site);
  const crew = useStaff().records.filter(({ id }) =>
    routines.some(({ crewIds }) => crewIds.includes(id)),
  );
  return (
    <>
      <RowGroup title={t('regularCrew')}>
        {crew.map(({ id }) => (
          <PersonRow key={id} id={id} />
        ))}
      </RowGroup>
      <RowGroup title={t('schedule:repeatingJobs')}>
        {routines.map((routine) => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
      </RowGroup>
    </>
  );
};

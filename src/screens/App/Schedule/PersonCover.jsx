import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { LONGEST_SPAN, spanFrom } from '#domain/schedule/spans';
import { unique } from '#domain/shared/values';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useFormat } from '#hooks/app/useFormat';
import { useJobsLeftBy } from '#hooks/schedule/useJobsLeftBy';
import { useAbsences } from '#hooks/schedule/useSchedule';
import { describeSpan } from '#i18n/describeSchedule';

const useOpenForm = (person) => {
  const navigation = useNavigation();
  return (params) => () => navigation.navigate('AbsenceForm', { person: person.id, ...params });
};

/** Leads from someone who is no longer active to handing over the jobs that are still theirs. */
export const LeftJobsCallout = ({ person }) => {
  const { t } = useTranslation('schedule');
  const open = useOpenForm(person);
  // With no new absence, so that it shows what an earlier hand-over has not dealt with.
  const span = spanFrom(useWorkingDay(), LONGEST_SPAN);
  const { jobs } = useJobsLeftBy({ ...span, user_id: person.id, deleted: true });
  const isLeft = ({ user_id, stand_in_id }) => user_id === person.id && !stand_in_id;
  const left = jobs.filter(({ covers }) => covers.some(isLeft));
  const count = unique(left.map(({ series_id, id }) => series_id ?? id)).length;
  if (count === 0) return null;
  return (
    <Callout
      tone="amber"
      title={t('left.title', { count })}
      body={t('left.body')}
      actions={[{ label: t('handOver'), onPress: open({ forGood: true }) }]}
    />
  );
};

/** An active person's absences, and the ways to add one. */
export const PersonAbsences = ({ person }) => {
  const { t } = useTranslation('schedule');
  const [format, today, open] = [useFormat(), useWorkingDay(), useOpenForm(person)];
  const absences = useAbsences().records.filter(
    ({ user_id, is_for_good, last_day }) =>
      user_id === person.id && !is_for_good && last_day >= today,
  );
  return (
    <RowGroup title={t('absence.title')}>
      {absences.map((absence) => (
        <ListRow
          key={absence.id}
          icon="away"
          label={t('away')}
          title={describeSpan(t, format, absence)}
          onPress={open({ id: absence.id })}
        />
      ))}
      <ListRow icon="add" title={t('addAbsence')} onPress={open()} />
      <ListRow icon="people" title={t('handOver')} onPress={open({ forGood: true })} />
    </RowGroup>
  );
};

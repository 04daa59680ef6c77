import { useTranslation } from 'react-i18next';
import { Medallion } from '#components/atoms/Medallion';
import { PickerSheet, STILL_LOADING } from '#components/organisms/PickerSheet';
import { useFormat } from '#hooks/app/useFormat';
import { useCandidates } from '#hooks/schedule/useCandidates';
import { describeCandidate } from '#i18n/describeSchedule';
import { usePeopleOptions } from '#screens/App/Shared/options';

const toneOf = ({ absence, busyWith, longWeek }) =>
  (absence && 'red') || (busyWith[0] || longWeek ? 'amber' : 'green');

/** A PickerSheet of people for some `jobs`, the best first. It leaves out those in `except`. */
export const CrewPicker = ({ jobs, except = [], offersNobody, ...picker }) => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const people = usePeopleOptions();
  const { candidates, schedule } = useCandidates(jobs);
  if (!candidates) return <PickerSheet {...picker} options={[STILL_LOADING]} />;

  const byId = new Map(people.map((option) => [option.value, option]));
  const nobody = {
    value: null,
    label: t('nobody'),
    leading: <Medallion icon="deactivate" tone="grey" />,
  };
  const options = [
    ...candidates.map((candidate) => ({
      ...byId.get(candidate.person.id),
      detail: describeCandidate(t, format, schedule, candidate),
      tone: toneOf(candidate),
    })),
    ...people.filter((option) => option.retired || option === STILL_LOADING),
    ...(offersNobody ? [nobody] : []),
  ].filter(({ value }) => !except.includes(value));

  return <PickerSheet {...picker} options={options} />;
};

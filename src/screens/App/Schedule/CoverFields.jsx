import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Fact } from '#components/atoms/Fact';
import { Callout } from '#components/molecules/Callout';
import { ChipChoices } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, Section } from '#components/molecules/Section';
import { Selector } from '#components/molecules/Selector';
import { Skeleton } from '#components/molecules/Skeleton';
import { useSheet } from '#context/SheetContext';
import { jobKeyOf, standInFor } from '#domain/schedule/cover';
import { groupBy, unique } from '#domain/shared/values';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useJobsLeftBy } from '#hooks/schedule/useJobsLeftBy';
import { buildingOf, describeSpan } from '#i18n/describeSchedule';
import { CrewPicker } from './CrewPicker.jsx';

const PAGE_SIZE = 30;

/** The key in `covers` under which each view groups a job. */
const VIEWS = { building: (job) => job.series_id ?? job.id, day: jobKeyOf };

const CoverRow = ({ jobs, absence, schedule, onPress }) => {
  const { t } = useTranslation('schedule');
  const [format, nameOf] = [useFormat(), useNames()];
  const [first] = jobs;
  const goesOn = absence.is_for_good && first.series_id;
  const facts = [
    describeSpan(t, format, { first_day: first.day, last_day: goesOn ? null : jobs.at(-1).day }),
    !goesOn && jobs.length > 1 && t('jobs', { count: jobs.length }),
  ];
  const standIns = unique(jobs.flatMap((job) => standInFor(absence, job) ?? []));
  const staying = unique(jobs.flatMap(({ presentIds }) => presentIds));
  return (
    <ListRow
      title={buildingOf(schedule, first)}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <Fact icon="clock">{format.hours(first)}</Fact>
      {standIns.length > 0 && (
        <Fact icon="person" tone="green">
          {standIns.map(nameOf).join(', ')}
        </Fact>
      )}
      {standIns.length === 0 && staying.length > 0 && (
        <Fact icon="people">{t('cover.leftTo', { names: staying.map(nameOf).join(', ') })}</Fact>
      )}
      {jobs.some(({ needsCover }) => needsCover) && (
        <Fact icon="warning" tone="red">
          {t('state.needsCover')}
        </Fact>
      )}
    </ListRow>
  );
};

const Summary = ({ jobs, absence, isPartial }) => {
  const { t } = useTranslation('schedule');
  // A hand-over has no end, so a repeating job counts once.
  const countOf = (some) => groupBy(some, absence.is_for_good ? VIEWS.building : VIEWS.day).size;
  const gaps = countOf(jobs.filter(({ needsCover }) => needsCover));
  const notes = [
    jobs.length > 0 && t(absence.is_for_good ? 'cover.forGood' : 'cover.handedBack'),
    isPartial && t('impact.partial'),
  ];
  const state = gaps > 0 ? t('cover.gaps', { count: gaps }) : t('cover.covered');
  return (
    <Callout
      tone={(jobs.length === 0 && 'blue') || (gaps > 0 ? 'amber' : 'green')}
      title={
        jobs.length > 0 ? `${t('jobs', { count: countOf(jobs) })} · ${state}` : t('cover.none')
      }
      body={notes.filter(Boolean).join(' ') || undefined}
    />
  );
};

/** The jobs that an absence leaves, and who takes all of them, one building's, or one day's. */
export const CoverFields = ({ absence }) => {
  const { t } = useTranslation('schedule');
  const [ask, nameOf] = [useSheet(), useNames()];
  const { values, dirty, setValues } = useFormikContext();
  const { jobs, schedule, isLoading, isPartial, hasFailed } = useJobsLeftBy(
    absence,
    Boolean(absence.id) && !dirty,
  );
  const [chosenView, setView] = useState('building');
  const [shown, setShown] = useState(PAGE_SIZE);
  if (isLoading) return <Skeleton cards={2} />;

  const hasViews = !absence.is_for_good && groupBy(jobs, VIEWS.building).size < jobs.length;
  const groups = [...groupBy(jobs, VIEWS[hasViews ? chosenView : 'building'])];

  const give = async (some, value, valuesFor) => {
    const picked = await ask(CrewPicker, {
      title: t('cover.who'),
      jobs: some,
      value: value ?? undefined,
      except: [absence.user_id],
      offersNobody: Boolean(value),
    });
    if (picked) setValues({ ...values, ...valuesFor(picked.value) });
  };
  const giveAll = () => give(jobs, values.stand_in_id, (id) => ({ stand_in_id: id, covers: {} }));
  const giveGroup = (key, some) => {
    const keys = some.map(jobKeyOf);
    const others = Object.entries(values.covers).filter(([each]) => !keys.includes(each));
    return give(some, standInFor(absence, some[0]), (id) => ({
      covers: { ...Object.fromEntries(others), [key]: id },
    }));
  };

  return (
    <>
      <Summary jobs={jobs} absence={absence} isPartial={isPartial || hasFailed} />
      {jobs.length > 0 && (
        <>
          <FieldFrame optional label={t('cover.giveAll')}>
            <Selector
              label={t('cover.giveAll')}
              icon="people"
              value={values.stand_in_id && nameOf(values.stand_in_id)}
              placeholder={t('choose')}
              onPress={giveAll}
              onClear={() => setValues({ ...values, stand_in_id: null })}
            />
          </FieldFrame>
          <Section title={t('cover.giveEach')}>
            {hasViews && (
              <ChipChoices
                label={t('cover.giveEach')}
                options={optionsOf(Object.keys(VIEWS), (view) => t(`cover.by.${view}`))}
                value={chosenView}
                onChange={setView}
              />
            )}
            <RowGroup>
              {groups.slice(0, shown).map(([key, some]) => (
                <CoverRow
                  key={key}
                  jobs={some}
                  absence={absence}
                  schedule={schedule}
                  onPress={() => giveGroup(key, some)}
                />
              ))}
            </RowGroup>
            {groups.length > shown && (
              <Button
                kind="plain"
                label={t('cover.more')}
                onPress={() => setShown(shown + PAGE_SIZE)}
              />
            )}
          </Section>
        </>
      )}
    </>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { fieldsOf } from '#domain/schedule/revising';
import { dayAfter, latestOf } from '#domain/schedule/spans';
import { archivedPlacesOf } from '#domain/schedule/wanted';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { fieldNames } from '#i18n/describeChanges';
import { describeSpan } from '#i18n/describeSchedule';
import { useChangeSeries } from './useChangeSeries.jsx';

/** A series' pauses, and the changes to its rule from today on, each with a way back. */
export const PlannedChanges = ({ series, canChange }) => {
  const { t } = useTranslation('schedule');
  const [format, today] = [useFormat(), useWorkingDay()];
  const [change, attempt] = [useChangeSeries(), useAttempt()];

  const entries = [
    ...series.pauses
      .filter(({ last_day }) => last_day === null || last_day >= today)
      .map((pause) => ({ ...pause, icon: 'hold', title: t('state.paused'), question: 'resume' })),
    ...series.changes
      .filter(({ from }) => from >= today)
      .map((each) => ({
        id: each.id,
        first_day: each.from,
        icon: 'edit',
        title: t('changes', { fields: fieldNames(t, fieldsOf(each)) }),
        question: 'undo',
      })),
  ];
  const undo = ({ id, first_day, question }) =>
    change(series, 'undo', { entry_id: id }, { from: latestOf([today, first_day]), question });

  return (
    <RowGroup title={t('planned')}>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          icon={entry.icon}
          title={entry.title}
          detail={describeSpan(t, format, entry)}
          aside={
            canChange && (
              <Button
                kind="plain"
                label={t(`${entry.question}.yes`)}
                onPress={() => attempt(() => undo(entry))}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
};

export const SeriesControls = ({ series, rule, hasEnded }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { schedule } = useSchedule();
  const [change, attempt] = [useChangeSeries(), useAttempt()];
  const open = (screen) => () => navigation.navigate(screen, { id: series.id });
  const canGoOn = series.ends_on && archivedPlacesOf(rule, schedule).length === 0;

  const goOn = () => {
    const from = latestOf([schedule.today, dayAfter(series.ends_on)]);
    return change(series, 'end', { ends_on: null }, { from, question: 'goOn' });
  };
  return (
    <RowGroup>
      {!hasEnded && <ListRow icon="copy" title={t('copy.title')} onPress={open('SeriesCopy')} />}
      {!hasEnded && <ListRow icon="hold" title={t('pause.title')} onPress={open('SeriesPause')} />}
      {canGoOn && (
        <ListRow icon="undo" color="primary" title={t('goOn.yes')} onPress={() => attempt(goOn)} />
      )}
      {!hasEnded && (
        <ListRow icon="cancel" color="danger" title={t('end.title')} onPress={open('SeriesEnd')} />
      )}
    </RowGroup>
  );
};

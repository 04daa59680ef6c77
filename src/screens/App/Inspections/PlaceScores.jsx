import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { ListRow } from '#components/molecules/ListRow';
import { ScoreLine } from '#components/molecules/ScoreLine';
import { RowGroup } from '#components/molecules/Section';
import { failuresOf, isFixed } from '#domain/inspections/followUps';
import { averageOf, dailyTrendOf, overallTrendOf, resultOf } from '#domain/inspections/scores';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useFormat } from '#hooks/app/useFormat';
import { useInspections, useResults } from '#hooks/inspections/useInspections';
import { GrowingList } from '#screens/App/Shared/GrowingList';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';
import { InspectButton } from './JobInspection.jsx';
import { ScorePill } from './Score.jsx';

const trendIn = (t, points) =>
  points.length > 1 && (
    <Stack padded>
      <ScoreLine points={points} label={t('review:trend')} />
    </Stack>
  );

const InspectionRow = ({ record: inspection }) => {
  const { t } = useTranslation('inspections');
  const [navigation, format] = [useNavigation(), useFormat()];
  const { at, score, is_void } = resultOf(inspection);
  const failures = failuresOf(inspection);
  const counts = { part: failures.filter(isFixed).length, whole: failures.length };
  const outcome = failures.length > 0 ? t('review:failuresFixed', counts) : t('nothingFailed');
  return (
    <ListRow
      icon="inspect"
      title={format.day(at)}
      detail={is_void ? undefined : outcome}
      trailing={
        is_void ? (
          <Stack>
            <Pill label={t('void.mark')} />
          </Stack>
        ) : (
          <ScorePill score={score} />
        )
      }
      onPress={() => navigation.navigate('Inspection', { id: inspection.id })}
    />
  );
};

/** A building's score line and latest inspections, for desk staff. */
export const SiteScores = ({ site }) => {
  const { t } = useTranslation('inspections');
  const place = { site_id: site.id };
  const list = useInspections(place, FEW);
  const trend = dailyTrendOf(useResults(place).records, useCompanyZone());

  return (
    <Stack gap="sm">
      <GrowingList title={t('title')} emptyText={t('never')} list={list} Item={InspectionRow}>
        {trendIn(t, trend)}
      </GrowingList>
      {!site.archived && <InspectButton site={site.id} />}
    </Stack>
  );
};

/** The score line of all of a client's buildings, and the way to its report, for desk staff. */
export const ClientScores = ({ client }) => {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const list = useResults({ client_id: client.id });
  // Some of its buildings' scores would make a wrong average.
  const isWhole = !list.isLoading && !list.isPartial && !list.hasFailed;
  const scored = list.records.filter(({ score }) => isWhole && score !== null);
  const trend = overallTrendOf(scored, useCompanyZone());
  return (
    <Stack gap="sm">
      {scored.length > 0 ? (
        <RowGroup title={t('title')}>
          {trendIn(t, trend)}
          <ListRow
            icon="inspect"
            title={t('review:averageOf', { count: scored.length })}
            trailing={<ScorePill score={averageOf(scored)} />}
          />
        </RowGroup>
      ) : (
        <ShortList
          title={t('title')}
          list={{ ...list, records: [] }}
          emptyText={t('review:noScore')}
        />
      )}
      <Button
        kind="outline"
        icon="pdf"
        label={t('review:title')}
        onPress={() => navigation.navigate('ClientReport', { id: client.id })}
      />
    </Stack>
  );
};

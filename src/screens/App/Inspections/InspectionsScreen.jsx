import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { optionsOf } from '#components/molecules/ChoiceField';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { Segments } from '#components/molecules/Segments';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { RANKINGS, gradeOf, rankSites } from '#domain/inspections/scores';
import { groupBy } from '#domain/shared/values';
import { calendarDateOf, daysBetween } from '#domain/time/calendar';
import { useFormat } from '#hooks/app/useFormat';
import { useToday } from '#hooks/app/useNow';
import { stateOfAll } from '#hooks/data/listState';
import { useClients, usePlace, useSites } from '#hooks/directory/useDirectory';
import { useResults } from '#hooks/inspections/useInspections';
import { useSetAsideDrafts } from '#hooks/sync/useDraft';
import { Screen } from '#screens/App/Shared/Screen';
import { ScorePill } from './Score.jsx';

const BuildingCard = ({ record: site }) => {
  const { t } = useTranslation('inspections');
  const [navigation, today] = [useNavigation(), useToday()];
  const { client } = usePlace(site);
  const { score, inspected_at } = site;
  const count = inspected_at && daysBetween(calendarDateOf(inspected_at), today);
  return (
    <Card
      padded
      stripe={gradeOf(score)}
      onPress={() => navigation.navigate('Site', { id: site.id })}
    >
      <Row>
        <Stack grow>
          <Text variant="heading">{site.name}</Text>
          <Text variant="small" color="quiet">
            {client?.name}
          </Text>
          <Fact icon="history">
            {inspected_at ? t(count > 0 ? 'daysAgo' : 'inspectedToday', { count }) : t('never')}
          </Fact>
        </Stack>
        {score !== null && <ScorePill score={score} />}
      </Row>
    </Card>
  );
};

const DraftRow = ({ draft: { route, openedAt } }) => {
  const { t } = useTranslation('inspections');
  const [navigation, format] = [useNavigation(), useFormat()];
  return (
    <ListRow
      icon="inspect"
      title={usePlace({ site_id: route.params.site }).name}
      detail={t('begun', { when: format.moment(openedAt) })}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
};

/** Every building in use, those that most need an inspector first. */
export const InspectionsScreen = ({ navigation }) => {
  const { t } = useTranslation('inspections');
  const [ranking, setRanking] = useState(RANKINGS[0]);
  const [sites, clients, results] = [useSites(), useClients(), useResults({})];
  const state = stateOfAll([sites, clients, results]);
  const served = new Set(clients.records.filter(({ archived }) => !archived).map(({ id }) => id));
  const inUse = sites.records.filter((site) => !site.archived && served.has(site.client_id));
  // Without the scores, every building would pass for one that was never inspected.
  const isKnown = !state.isLoading && !state.isPartial && !state.hasFailed;
  const bySite = groupBy(results.records, ({ site_id }) => site_id);
  const listed = inUse.filter(({ id }) => isKnown || bySite.has(id));

  const drafts = useSetAsideDrafts('InspectionForm');
  const unfinished = drafts.length > 0 && (
    <RowGroup title={t('unfinished')}>
      {drafts.map((draft) => (
        <DraftRow key={draft.openedAt} draft={draft} />
      ))}
    </RowGroup>
  );
  const segments = (
    <Segments
      label={t('ranking.label')}
      options={optionsOf(RANKINGS, (value) => t(`ranking.${value}`))}
      value={ranking}
      onChange={setRanking}
    />
  );
  return (
    <Screen title={t('title')} below={segments}>
      <RecordList
        list={{ ...state, records: rankSites(listed, bySite, ranking) }}
        Item={BuildingCard}
        header={unfinished}
        filters={{ ranking }}
        empty={
          state.isPartial
            ? { icon: 'offline', tone: 'grey', title: t('common:noneSaved') }
            : invitationTo(t, 'inspect', () => navigation.navigate('Clients'))
        }
      />
    </Screen>
  );
};

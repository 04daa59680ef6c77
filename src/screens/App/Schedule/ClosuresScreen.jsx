import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { ListRow } from '#components/molecules/ListRow';
import { RecordList } from '#components/organisms/RecordList';
import { isManager } from '#domain/people/roles';
import { correctableFrom } from '#domain/schedule/wanted';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useClosureActions, useSchedule } from '#hooks/schedule/useSchedule';
import { describeSpan } from '#i18n/describeSchedule';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { Screen } from '#screens/App/Shared/Screen';
import { Impact } from './Impact.jsx';

const ClosureCard = ({ record: { places, ...closure } }) => {
  const { t } = useTranslation('schedule');
  const [format, canChange] = [useFormat(), isManager(useUser())];
  const [confirm, attempt, actions] = [useConfirm(), useAttempt(), useClosureActions()];
  const days = describeSpan(t, format, closure);

  const remove = async () => {
    const note = <Impact record={{ ...closure, deleted: true }} span={closure} />;
    if (await confirm('schedule:removeClosure', { note, danger: true }))
      await actions.remove(closure);
  };
  return (
    <Card>
      <ListRow
        leading={<Medallion icon="closed" tone="grey" />}
        title={days}
        detail={places}
        aside={
          canChange && (
            <IconButton
              icon="remove"
              label={t('removeClosure.yes')}
              onPress={() => attempt(remove)}
            />
          )
        }
      >
        <Row>
          {closure.name && <Fact icon="flag">{closure.name}</Fact>}
          <UnsentMark path={closure.path} />
        </Row>
      </ListRow>
    </Card>
  );
};

export const ClosuresScreen = ({ navigation }) => {
  const { t } = useTranslation('schedule');
  const { schedule, ...list } = useSchedule();
  const create = isManager(useUser()) && {
    label: t('shortcut.closure'),
    onPress: () => navigation.navigate('ClosureForm'),
  };
  const placesOf = ({ extent, client_ids, site_ids }) =>
    extent === 'all'
      ? t('closure.extent.all')
      : (extent === 'clients' ? client_ids : site_ids)
          .flatMap((id) => schedule[extent].get(id)?.name ?? [])
          .join(', ');
  const records = schedule.closures
    .filter(({ last_day }) => last_day >= correctableFrom(schedule.today))
    .sort((a, b) => a.first_day.localeCompare(b.first_day))
    .map((closure) => ({ ...closure, places: placesOf(closure) }));

  return (
    <Screen title={t('closures.title')} add={create}>
      <RecordList
        list={{ ...list, records }}
        Item={ClosureCard}
        empty={{
          icon: 'closed',
          title: t('closures.none'),
          body: t('closures.noneBody'),
          action: create,
        }}
      />
    </Screen>
  );
};

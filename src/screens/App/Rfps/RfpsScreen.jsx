import { useTranslation } from 'react-i18next';
import { ChipRow } from '#components/molecules/ChipRow';
import { SectionTitle } from '#components/molecules/Section';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { useFilters } from '#hooks/app/useFilters';
import { useFormat } from '#hooks/app/useFormat';
import { useRfps } from '#hooks/rfps/useRfps';
import { GivenFilter } from '#screens/App/Shared/FilterChip';
import { DueFact } from '#screens/App/Shared/Marks';
import { Screen } from '#screens/App/Shared/Screen';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';
import { Pipeline } from './Pipeline.jsx';

export const RfpCard = ({ record }) => {
  const { t } = useTranslation('rfps');
  const format = useFormat();
  return (
    <SummaryCard
      record={record}
      label={record.pipeline_value ? format.money(record.pipeline_value) : t('noEstimate')}
      status={record.stage}
      peopleIds={[record.owner_id]}
    >
      <DueFact record={record} />
    </SummaryCard>
  );
};

export const RfpsScreen = ({ navigation }) => {
  const { t } = useTranslation('rfps');
  const { filters, setFilter, onClearFilters } = useFilters({ stage: 'open' });
  const { stage, dueSoonAt } = filters;
  const create = () => navigation.navigate('RfpForm');

  const pipeline = (
    <>
      <Pipeline
        chosen={stage}
        onChoose={(next) => setFilter('stage')(next === stage ? 'open' : next)}
      />
      <SectionTitle title={t(stage === 'open' ? 'stillToBid' : `status.${stage}`)} />
    </>
  );
  return (
    <Screen title={t('title')} add={{ label: t('new'), onPress: create }}>
      {dueSoonAt && (
        <ChipRow>
          <GivenFilter label={t('dueSoon')} onChange={setFilter('dueSoonAt')} />
        </ChipRow>
      )}
      <RecordList
        list={useRfps(filters)}
        Item={RfpCard}
        header={!dueSoonAt && pipeline}
        filters={filters}
        onClearFilters={onClearFilters}
        empty={invitationTo(t, 'rfp', create)}
      />
    </Screen>
  );
};

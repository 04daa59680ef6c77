import { useTranslation } from 'react-i18next';
import { ChipRow } from '#components/molecules/ChipRow';
import { SectionTitle } from '#components/molecules/Section';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { useFilters } from '#hooks/app/useFilters';
import { useRfps } from '#hooks/rfps/useRfps';
import { GivenFilter } from '#screens/App/Shared/FilterChip';
import { Screen } from '#screens/App/Shared/Screen';
import { Pipeline } from './Pipeline.jsx';
import { RfpCard } from './RfpCard.jsx';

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

import { useTranslation } from 'react-i18next';
import { useFormat } from '#hooks/app/useFormat';
import { DueFact } from '#screens/App/Shared/Marks';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';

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

import { useTitle } from '#hooks/reporting/useReporting';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { DueFact, PriorityFact } from '#screens/App/Shared/Marks';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';
import { SuppliesFact } from '#screens/App/Supplies/SupplyRows';

export const TicketCard = ({ record }) => (
  <SummaryCard
    record={record}
    label={useNumberText(record)}
    title={useTitle(record)}
    status={record.status}
    peopleIds={record.assignee_id ? [record.assignee_id] : []}
  >
    <SuppliesFact ticket={record} />
    <PriorityFact priority={record.priority} />
    <DueFact record={record} />
  </SummaryCard>
);

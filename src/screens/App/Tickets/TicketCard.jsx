import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { DueFact, PriorityFact } from '#screens/App/Shared/Marks';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';

export const TicketCard = ({ record }) => (
  <SummaryCard
    record={record}
    label={useNumberText(record)}
    status={record.status}
    peopleIds={record.assignee_id ? [record.assignee_id] : []}
  >
    <PriorityFact priority={record.priority} />
    <DueFact record={record} />
  </SummaryCard>
);

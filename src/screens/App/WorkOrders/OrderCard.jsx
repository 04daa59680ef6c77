import { Fact } from '#components/atoms/Fact';
import { checklistProgressOf } from '#domain/checklist';
import { useFormat } from '#hooks/app/useFormat';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { OverduePill } from '#screens/App/Shared/Marks';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';

export const OrderCard = ({ record, withDay }) => {
  const format = useFormat();
  const { done, total } = checklistProgressOf(record);
  return (
    <SummaryCard
      record={record}
      label={useNumberText(record)}
      status={record.status}
      peopleIds={record.assignee_ids}
    >
      <Fact icon="clock">
        {withDay ? format.moment(record.scheduled_start) : format.hours(record)}
      </Fact>
      {total > 0 && <Fact icon="task">{`${done}/${total}`}</Fact>}
      <OverduePill record={record} />
    </SummaryCard>
  );
};

/** For a list that has no day headings. */
export const DatedOrderCard = ({ record }) => <OrderCard withDay record={record} />;

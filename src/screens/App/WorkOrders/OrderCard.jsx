import { useTranslation } from 'react-i18next';
import { Fact } from '#components/atoms/Fact';
import { Pill } from '#components/atoms/Pill';
import { checklistProgressOf } from '#domain/jobs/checklist';
import { hasMissedStart } from '#domain/kinds/workOrders';
import { useFormat } from '#hooks/app/useFormat';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { OverduePill } from '#screens/App/Shared/Marks';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';

export const OrderCard = ({ record, withDay }) => {
  const { t } = useTranslation('workOrders');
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
      {record.repeat && <Fact icon="renew">{t('repeats')}</Fact>}
      {hasMissedStart(record) && <Pill state="pending" icon="warning" label={t('missed.title')} />}
      <OverduePill record={record} />
    </SummaryCard>
  );
};

/** For a list that has no day headings. */
export const DatedOrderCard = ({ record }) => <OrderCard withDay record={record} />;

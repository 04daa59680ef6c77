import { useTranslation } from 'react-i18next';
import { Fact } from '#components/atoms/Fact';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { tasksOf } from '#domain/jobs/checklist';
import { hasMissedStart } from '#domain/jobs/orderStatus';
import { wasWorkedAnyway } from '#domain/jobs/visits';
import { useFormat } from '#hooks/app/useFormat';
import { useBuilding } from '#hooks/directory/useDirectory';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { OverduePill } from '#screens/App/Shared/Marks';
import { SummaryCard } from '#screens/App/Shared/SummaryCard';

export const OrderCard = ({ record, withDay }) => {
  const { t } = useTranslation('workOrders');
  const format = useFormat();
  const { building, client } = useBuilding(record);
  const detail = building !== record.title && (
    <>
      {client && `${client} · `}
      <Text variant="small">{record.title}</Text>
    </>
  );
  const total = tasksOf(record).length;
  const tasks =
    record.status === 'completed'
      ? `${record.lines_done ?? 0}/${total}`
      : t('taskCount', { count: total });
  return (
    <SummaryCard
      record={record}
      label={useNumberText(record)}
      title={building}
      detail={detail}
      status={record.status}
      peopleIds={record.assignee_ids}
    >
      <Fact icon="clock">
        {withDay ? format.moment(record.scheduled_start) : format.hours(record)}
      </Fact>
      {total > 0 && <Fact icon="task">{tasks}</Fact>}
      {record.repeat && <Fact icon="renew">{t('repeats')}</Fact>}
      {hasMissedStart(record) && <Pill state="pending" icon="warning" label={t('missed.title')} />}
      {wasWorkedAnyway(record) && <Pill state="pending" icon="clock" label={t('worked.title')} />}
      <OverduePill record={record} />
    </SummaryCard>
  );
};

/** For a list that has no day headings. */
export const DatedOrderCard = ({ record }) => <OrderCard withDay record={record} />;

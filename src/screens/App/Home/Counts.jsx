import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { CountTile } from '#components/molecules/CountTile';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { useUser } from '#hooks/account/useAccount';
import { useToday } from '#hooks/app/useNow';
import { useFileCount } from '#hooks/files/useFiles';
import { useRfpCount } from '#hooks/rfps/useRfps';
import { useOpenTasks } from '#hooks/tasks/useTasks';
import { useOwnTickets, useTicketCount } from '#hooks/tickets/useTickets';
import { useOwnOrders } from '#hooks/workOrders/useWorkOrders';

// Each count is worked out from the same filters that its list is opened with.

const CountRow = ({ icon, title, state, screen, filters, count }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={title}
      aria-label={`${title}: ${count ?? '–'}`}
      trailing={<Pill large state={count > 0 && state} label={String(count ?? '–')} />}
      onPress={() => navigation.navigate(screen, filters)}
    />
  );
};

const isKnownEmpty = ({ records, isLoading, isPartial, hasFailed }) =>
  records.length === 0 && !isLoading && !isPartial && !hasFailed;

const OwnRow = ({ icon, title, screen, lists }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = { assignee: useUser().id, status: 'unfinished' };
  if (lists.every(isKnownEmpty))
    return <CountRow {...{ icon, title, screen, filters }} count={0} />;
  return (
    <ListRow>
      <Stack gap="sm">
        <Row>
          <Icon name={icon} size={14} />
          <Text strong variant="small">
            {title}
          </Text>
        </Row>
        <Row>
          {['overdue', 'today', undefined].map((due, index) => (
            <CountTile
              key={index}
              group={title}
              label={t(due ? `due.${due}` : 'assignedToMe')}
              state={due ?? 'open'}
              count={lists[index].isLoading ? undefined : lists[index].records.length}
              onPress={() => navigation.navigate(screen, { ...filters, due })}
            />
          ))}
        </Row>
      </Stack>
    </ListRow>
  );
};

export const OwnCounts = () => {
  const { t } = useTranslation('home');
  const orders = [useOwnOrders('overdue'), useOwnOrders('today'), useOwnOrders()];
  const tickets = [useOwnTickets('overdue'), useOwnTickets('today'), useOwnTickets()];
  const tasks = [useOpenTasks('overdue'), useOpenTasks('today'), useOpenTasks()];
  if ([orders, tickets, tasks].flat().every(isKnownEmpty)) {
    return (
      <RowGroup title={t('myWork')}>
        <ListRow icon="done" title={t('nothingOfMine')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t('myWork')}>
      <OwnRow icon="order" title={t('workOrders:title')} screen="FoundOrders" lists={orders} />
      <OwnRow icon="ticket" title={t('tickets:title')} screen="FoundTickets" lists={tickets} />
      <OwnRow icon="task" title={t('tasks:title')} screen="FoundTasks" lists={tasks} />
    </RowGroup>
  );
};

export const TeamCounts = () => {
  const { t } = useTranslation('home');
  const unassigned = { status: 'unfinished', assignee: 'nobody' };
  const resolved = { status: 'resolved' };
  return (
    <RowGroup title={t('team')}>
      <CountRow
        icon="ticket"
        title={t('unassignedTickets')}
        state="pending"
        screen="FoundTickets"
        filters={unassigned}
        count={useTicketCount(unassigned)}
      />
      <CountRow
        icon="done"
        title={t('ticketsToClose')}
        state="resolved"
        screen="FoundTickets"
        filters={resolved}
        count={useTicketCount(resolved)}
      />
    </RowGroup>
  );
};

export const OfficeCounts = () => {
  const { t } = useTranslation('home');
  const today = useToday();
  const [dueSoon, expiring] = [{ stage: 'open', dueSoonAt: today }, { expiringAt: today }];
  return (
    <RowGroup title={t('deadlines')}>
      <CountRow
        icon="rfp"
        title={t('rfpsDueSoon')}
        state="due_soon"
        screen="Rfps"
        filters={dueSoon}
        count={useRfpCount(dueSoon)}
      />
      <CountRow
        icon="file"
        title={t('filesExpiring')}
        state="expiring"
        screen="FoundFiles"
        filters={expiring}
        count={useFileCount(expiring)}
      />
    </RowGroup>
  );
};

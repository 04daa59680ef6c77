import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ListRow } from '#components/molecules/ListRow';
import { usePicker } from '#components/organisms/LivePicker';
import { canAssignTicket } from '#domain/kinds/tickets';
import { useUser } from '#hooks/account/useAccount';
import { useAttempt } from '#hooks/app/useFeedback';
import { useTicketActions } from '#hooks/tickets/useTickets';
import { Avatar } from '#screens/App/Shared/Avatar';
import { usePeopleOptions } from '#screens/App/Shared/options';
import { PersonRow } from '#screens/App/Shared/PersonRow';

const AssignButton = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const attempt = useAttempt();
  const { assign } = useTicketActions();
  const options = [
    { value: null, label: t('unassigned'), leading: <Avatar /> },
    ...usePeopleOptions(),
  ];
  const ask = usePicker({ title: t('assignee'), options, value: ticket.assignee_id });

  const pick = async () => {
    const picked = await ask();
    if (picked) await assign(ticket, picked.value);
  };
  return (
    <Button
      kind="plain"
      label={t(ticket.assignee_id ? 'reassign' : 'assign')}
      onPress={() => attempt(pick)}
    />
  );
};

export const AssigneeRow = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const row = {
    label: t('assignee'),
    aside: canAssignTicket(useUser(), ticket) && <AssignButton ticket={ticket} />,
  };
  return ticket.assignee_id ? (
    <PersonRow id={ticket.assignee_id} {...row} />
  ) : (
    <ListRow icon="person" title={t('unassigned')} {...row} />
  );
};

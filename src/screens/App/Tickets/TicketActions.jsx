import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { IconButton } from '#components/atoms/IconButton';
import { ActionBar } from '#components/molecules/ActionBar';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { resolutionSchema, ticketMovesFor } from '#domain/kinds/tickets';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { useOneAtATime } from '#hooks/app/useFeedback';
import { usePrompt } from '#hooks/app/usePrompt';
import { useLatest } from '#hooks/data/useRecord';
import { useTicketActions } from '#hooks/tickets/useTickets';

const ICONS = {
  in_progress: 'start',
  on_hold: 'hold',
  resolved: 'done',
  closed: 'lock',
  open: 'undo',
};

/** The status control: the usual next step as a button, and the others behind it. */
export const TicketActions = ({ shown }) => {
  const ticket = useLatest(shown);
  const moves = ticketMovesFor(useUser(), ticket);
  const { t } = useTranslation('tickets');
  const ask = useSheet();
  const confirm = useConfirm();
  const { move } = useTicketActions();
  const run = useOneAtATime();
  const [next, ...others] = moves.map((value) => ({
    value,
    icon: ICONS[value],
    label: t(`move.${value}`),
  }));

  const resolve = usePrompt(moves.includes('resolved') && 'resolution', {
    title: t('resolve.title'),
    label: t('resolutionNote'),
    hint: t('resolve.hint'),
    yes: t('resolve.yes'),
    schema: resolutionSchema,
    onSubmit: ({ resolution_note }) => move(ticket, 'resolved', resolution_note),
  });

  const moveTo = async (status) => {
    if (status === 'resolved') {
      await resolve();
    } else if (status !== 'closed' || (await confirm('tickets:closeQuestion'))) {
      await move(ticket, status);
    }
  };

  const pickOther = async () => {
    const picked = await ask(PickerSheet, { title: t('changeStatus'), options: others });
    if (picked) await moveTo(picked.value);
  };

  if (!next) return null;
  return (
    <ActionBar>
      <Button
        large
        grow
        icon={next.icon}
        label={next.label}
        onPress={() => run(() => moveTo(next.value))}
      />
      {others.length > 0 && (
        <IconButton
          kind="outline"
          icon="more"
          label={t('changeStatus')}
          onPress={() => run(pickOther)}
        />
      )}
    </ActionBar>
  );
};

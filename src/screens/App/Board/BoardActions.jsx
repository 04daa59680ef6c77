import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { canMarkChecked, checkable, isMarkedChecked } from '#domain/board/checking';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useOtherApps } from '#hooks/app/useOtherApps';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { describeFinding, peopleOn } from '#i18n/describeBoard';
import { buildingOf } from '#i18n/describeSchedule';
import { useFindCover } from '#screens/App/Schedule/useFindCover';

const MOST_BUTTONS = 2;

const ButtonsContext = createContext(null);

/** Sets up once what the rows' buttons do, which would be slow in each of 300. */
export const BoardActions = ({ schedule, children }) => {
  const { t } = useTranslation('board');
  const [user, ask, confirm, attempt] = [useUser(), useSheet(), useConfirm(), useAttempt()];
  const [orders, findCover, { call }] = [useOrderActions(), useFindCover(), useOtherApps()];
  const format = useFormat();

  const callOneOf = async (people) => {
    const options = people.map(({ full_name, phone }, value) => ({
      value,
      icon: 'phone',
      label: full_name,
      detail: phone,
    }));
    const picked =
      options.length > 1 ? await ask(PickerSheet, { title: t('callWhom'), options }) : options[0];
    if (picked) await call(people[picked.value].phone);
  };

  const closeAsMissed = async (job, building) => {
    if (!(await confirm('board:missed', { building, danger: true }))) return;
    await orders.cancel(job, 'missed');
    showToast(t('missed.done'));
  };

  const markChecked = async ({ job, findings }, building) => {
    const remarks = checkable(findings)
      .map((each) => describeFinding(t, format, each))
      .join(' · ');
    if (!(await confirm('board:checked', { building, remarks }))) return;
    await orders.markChecked(job, findings);
    // The row moves down among the done, perhaps out of sight.
    const onPress = () => attempt(() => orders.unmarkChecked(job, findings));
    showToast(t('checked.done'), { action: { label: t('tasks:undo'), onPress } });
  };

  const buttonsFor = (entry) => {
    const { job, state, isNoShow } = entry;
    const building = buildingOf(schedule, job);
    const reachable = peopleOn(job)
      .map((id) => schedule.profiles.get(id))
      .filter((person) => person?.active && person.phone && person.id !== user.id);
    return [
      state === 'needsCover' && {
        icon: 'invite',
        kind: 'tinted',
        label: t('findCover', { building }),
        onPress: () => findCover(job),
      },
      isNoShow &&
        job.isMade && {
          icon: 'cancel',
          label: t('missed.button', { building }),
          onPress: () => attempt(() => closeAsMissed(job, building)),
        },
      canMarkChecked(entry) && {
        icon: 'check',
        label: t('checked.button', { building }),
        onPress: () => attempt(() => markChecked(entry, building)),
      },
      isMarkedChecked(entry) && {
        icon: 'undo',
        label: t('checked.undo', { building }),
        onPress: () => attempt(() => orders.unmarkChecked(job)),
      },
      reachable.length > 0 && {
        icon: 'phone',
        kind: 'tinted',
        label: t('call', { names: reachable.map(({ full_name }) => full_name).join(', ') }),
        onPress: () => callOneOf(reachable),
      },
    ]
      .filter(Boolean)
      .slice(0, MOST_BUTTONS)
      .sort((a, b) => Boolean(a.kind) - Boolean(b.kind));
  };

  return <ButtonsContext value={buttonsFor}>{children}</ButtonsContext>;
};

export const RowButtons = ({ entry }) =>
  use(ButtonsContext)(entry).map((button) => <IconButton key={button.icon} {...button} />);

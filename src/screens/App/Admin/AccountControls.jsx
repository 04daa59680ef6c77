import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Spinner } from '#components/atoms/Spinner';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { canGiveCode } from '#domain/people/joining';
import { ROLES, isAdmin, isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useAdminister, usePendingDeletions } from '#hooks/admin/useAdmin';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useWayIn } from '../Joining/useWayIn.js';
import { DeletionRequestCard } from './DeletionRequestCard.jsx';
import { OwnerlessRfps } from './OwnerlessRfps.jsx';

const BusyRow = ({ busy, ...row }) => (
  <ListRow trailing={busy ? <Spinner /> : undefined} {...row} />
);

/** `prepare` asks the admin first, and resolves with the action's values or with nothing. */
const ActionRow = ({ person, action, prepare = () => ({}), ...row }) => {
  const administer = useAdminister();
  const [run, isBusy] = useBusy();
  const start = async () => {
    const values = await prepare();
    if (values) await run(() => administer(action, person.id, values));
  };
  return <BusyRow busy={isBusy} onPress={start} {...row} />;
};

const WayInRow = ({ person }) => {
  const { label, ...row } = useWayIn(person);
  return <BusyRow title={label} {...row} />;
};

const RoleRow = ({ person, isSelf }) => {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const ask = useSheet();
  const confirm = useConfirm();

  const askForEmail = async () => {
    if (await confirm('admin:emailFirst', { name: person.full_name })) {
      navigation.navigate('SignInName', { id: person.id });
    }
  };
  const pickRole = async () => {
    const options = ROLES.map((role) => ({
      value: role,
      label: t(`role.${role}`),
      detail: t(`roleMeans.${role}`),
    }));
    const role = (await ask(PickerSheet, { title: t('changeRole'), options, value: person.role }))
      ?.value;
    if (!role || role === person.role) return null;
    const isSure = await confirm(isSelf ? 'admin:giveUpAdmin' : 'admin:giveRole', {
      name: person.full_name,
      role: t(`role.${role}`),
      means: t(`roleMeans.${role}`),
      danger: isSelf || isAdmin({ role }),
    });
    return isSure && { role };
  };

  return (
    <ActionRow
      icon="admin"
      title={t('changeRole')}
      person={person}
      action="setRole"
      prepare={person.email ? pickRole : askForEmail}
    />
  );
};

// Until they have joined, their way in is offered at the top of their page.
const hasJoined = ({ active, invitation }) => active && invitation === 'accepted';

const AdminControls = ({ person, isSelf }) => {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const request = usePendingDeletions().records.find(({ id }) => id === person.id);
  const open = (screen) => () => navigation.navigate(screen, { id: person.id });

  const grave = (action) => ({
    person,
    action,
    color: 'danger',
    title: t(`${action}.yes`),
    prepare: async () =>
      (await confirm(`admin:${action}`, { name: person.full_name, danger: true })) && {},
  });

  return (
    <>
      {request && <DeletionRequestCard record={request} isOnTheirPage />}
      {(isField(person) || !person.active) && <OwnerlessRfps person={person} />}
      <RowGroup title={t('account')}>
        <ListRow icon="edit" title={t('editDetails')} onPress={open('StaffForm')} />
        {!isSelf && (
          <ListRow icon="key" title={t('changeSignInName')} onPress={open('SignInName')} />
        )}
        <RoleRow person={person} isSelf={isSelf} />
        {hasJoined(person) && <WayInRow person={person} />}
        {person.active ? (
          <ActionRow icon="deactivate" {...grave('deactivate')} />
        ) : (
          <ActionRow
            icon="undo"
            color="primary"
            title={t('reactivate')}
            person={person}
            action="reactivate"
          />
        )}
        {!person.active && !request && <ActionRow icon="remove" {...grave('startDeletion')} />}
      </RowGroup>
    </>
  );
};

/** What the user may do to a person's account. For a supervisor, that is only a new joining code. */
export const AccountControls = ({ person }) => {
  const { t } = useTranslation('admin');
  const user = useUser();
  if (isAdmin(user)) return <AdminControls person={person} isSelf={person.id === user.id} />;
  return (
    <RowGroup title={t('account')}>
      {canGiveCode(user, person) && hasJoined(person) && <WayInRow person={person} />}
    </RowGroup>
  );
};

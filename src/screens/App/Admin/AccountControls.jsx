import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Spinner } from '#components/atoms/Spinner';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { ROLES } from '#domain/people/roles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';

/** `prepare` asks the admin first, and resolves with the action's values or with nothing. */
const ActionRow = ({ person, action, prepare = () => ({}), ...row }) => {
  const administer = useAdminister();
  const [run, isBusy] = useBusy();
  const start = async () => {
    const values = await prepare();
    if (values) await run(() => administer(action, person.id, values));
  };
  return <ListRow trailing={isBusy ? <Spinner /> : undefined} onPress={start} {...row} />;
};

export const AccountControls = ({ person }) => {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const ask = useSheet();
  const confirm = useConfirm();

  const pickRole = async () => {
    const options = ROLES.map((role) => ({
      value: role,
      label: t(`role.${role}`),
      detail: t(`roleMeans.${role}`),
    }));
    const picked = await ask(PickerSheet, { title: t('changeRole'), options, value: person.role });
    return picked && picked.value !== person.role && { role: picked.value };
  };
  const makeSure = async () =>
    (await confirm('admin:deactivate', { name: person.full_name, danger: true })) && {};

  return (
    <>
      {person.invite_failed && person.active && (
        <Callout tone="amber" body={t('errors:mailFailed')} />
      )}
      <RowGroup title={t('account')}>
        <ListRow
          icon="edit"
          title={t('editDetails')}
          onPress={() => navigation.navigate('StaffForm', { id: person.id })}
        />
        <ActionRow
          icon="admin"
          title={t('changeRole')}
          person={person}
          action="setRole"
          prepare={pickRole}
        />
        {person.active && (
          <ActionRow icon="mail" title={t('sendAgain')} person={person} action="sendInvite" />
        )}
        {person.active ? (
          <ActionRow
            icon="deactivate"
            color="danger"
            title={t('deactivate.yes')}
            person={person}
            action="deactivate"
            prepare={makeSure}
          />
        ) : (
          <ActionRow
            icon="undo"
            color="primary"
            title={t('reactivate')}
            person={person}
            action="reactivate"
          />
        )}
      </RowGroup>
    </>
  );
};

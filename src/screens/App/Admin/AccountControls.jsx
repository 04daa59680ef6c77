import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Spinner } from '#components/atoms/Spinner';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { ROLES } from '#domain/roles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';

const ActionRow = ({ action, ...row }) => {
  const [run, isBusy] = useBusy();
  return (
    <ListRow trailing={isBusy ? <Spinner /> : undefined} onPress={() => run(action)} {...row} />
  );
};

export const AccountControls = ({ person }) => {
  const { t } = useTranslation('admin');
  const [navigation, ask, confirm, administer] = [
    useNavigation(),
    useSheet(),
    useConfirm(),
    useAdminister(),
  ];

  const changeRole = async () => {
    const options = ROLES.map((role) => ({
      value: role,
      label: t(`role.${role}`),
      detail: t(`roleMeans.${role}`),
    }));
    const picked = await ask(PickerSheet, { title: t('changeRole'), options, value: person.role });
    if (picked && picked.value !== person.role)
      await administer('setRole', person.id, { role: picked.value });
  };
  const deactivate = async () =>
    (await confirm('admin:deactivate', { name: person.full_name, danger: true })) &&
    administer('deactivate', person.id);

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
        <ActionRow icon="admin" title={t('changeRole')} action={changeRole} />
        {person.active && (
          <ActionRow
            icon="mail"
            title={t('sendAgain')}
            action={() => administer('sendInvite', person.id)}
          />
        )}
        {person.active ? (
          <ActionRow
            icon="deactivate"
            color="danger"
            title={t('deactivate.yes')}
            action={deactivate}
          />
        ) : (
          <ActionRow
            icon="undo"
            color="primary"
            title={t('reactivate')}
            action={() => administer('reactivate', person.id)}
          />
        )}
      </RowGroup>
    </>
  );
};

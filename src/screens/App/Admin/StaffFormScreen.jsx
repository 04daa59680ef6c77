import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { staffFormEdit } from '#domain/kinds/profiles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { showToast } from '#hooks/app/useFeedback';
import { useRecord } from '#hooks/data/useRecord';
import { useFirstSeen } from '#hooks/sync/useDraft';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { OptionalStaffFields } from './OptionalStaffFields.jsx';

export const StaffFormScreen = ({ route }) => {
  const { id } = route.params;
  const { t } = useTranslation('admin');
  const administer = useAdminister();
  const profile = useRecord('profiles', id);
  const personnel = useRecord('personnel', id);
  const state = personnel.state === 'loading' ? 'loading' : profile.state;
  const person = useFirstSeen(
    `profiles/${id}`,
    state === 'ready' ? { ...profile.record, payroll_id: personnel.record?.payroll_id } : null,
  );
  if (profile.record?.erased) return <UnavailableScreen />;
  if (!person) return <UnavailableScreen state={state} />;

  const save = async (input) => {
    const { lostFields } = await administer(
      'editDetails',
      id,
      staffFormEdit.describe(person, input),
    );
    const fields = lostFields.map((field) => t(`sync:field.${field}`)).join(', ');
    if (fields) showToast(t('changedFirst', { fields }), { icon: 'warning' });
  };

  return (
    <FormScreen
      title={t('editDetails')}
      subtitle={person.email ?? person.username}
      schema={staffFormEdit.schema}
      values={person}
      onSave={save}
    >
      <TextField name="full_name" label={t('fullName')} keypad="name" />
      <OptionalStaffFields />
    </FormScreen>
  );
};

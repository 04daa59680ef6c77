import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { staffDetailsSchema } from '#domain/kinds/profiles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';

export const StaffFormScreen = ({ route }) => {
  const { t } = useTranslation('admin');
  const administer = useAdminister();
  return (
    <FormGate collection="profiles" id={route.params.id}>
      {(person) => (
        <FormScreen
          title={t('editDetails')}
          subtitle={person.email}
          schema={staffDetailsSchema}
          values={person}
          onSave={(values) => administer('editDetails', person.id, values)}
        >
          <TextField name="full_name" label={t('fullName')} keypad="name" />
          <TextField optional name="position" label={t('position')} />
          <TextField optional name="phone" label={t('phone')} keypad="phone" />
        </FormScreen>
      )}
    </FormGate>
  );
};

import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { TextField } from '#components/molecules/TextField';
import { useApp } from '#context/AppContext';
import { LANGUAGES, inviteSchema } from '#domain/kinds/profiles';
import { ROLES } from '#domain/people/roles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { OptionalStaffFields } from './OptionalStaffFields.jsx';
import { SignInNameFields } from './SignInNameFields.jsx';

const RoleField = () => {
  const { t } = useTranslation('admin');
  const [{ value }] = useField('role');
  return (
    <ChoiceField
      name="role"
      label={t('roleField')}
      hint={t(`roleMeans.${value}`)}
      values={ROLES}
      labelOf={(role) => t(`role.${role}`)}
    />
  );
};

export const InviteScreen = () => {
  const { t } = useTranslation('admin');
  const administer = useAdminister();
  // Made here, so that Retry after a lost reply finds the same person and not a taken address.
  const [id] = useState(useApp().services.newId);
  const invite = (values) => administer('invite', id, values).then(() => `profiles/${id}`);
  return (
    <FormScreen
      title={t('invite')}
      saveLabel={t('inviteThem')}
      schema={inviteSchema}
      onSave={invite}
      opens="Employee"
    >
      <TextField name="full_name" label={t('fullName')} keypad="name" />
      <RoleField />
      <SignInNameFields />
      <OptionalStaffFields />
      <ChoiceField
        name="language"
        label={t('language')}
        values={[null, ...LANGUAGES]}
        labelOf={(code) => t(code ? `languages.${code}` : 'asTheirPhone')}
      />
    </FormScreen>
  );
};

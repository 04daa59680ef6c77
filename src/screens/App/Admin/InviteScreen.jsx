import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { TextField } from '#components/molecules/TextField';
import { LANGUAGES, inviteSchema } from '#domain/kinds/profiles';
import { ROLES } from '#domain/people/roles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { FormScreen } from '#screens/App/Shared/FormScreen';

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
  const invite = async (values) => `profiles/${(await administer('invite', null, values)).user_id}`;
  return (
    <FormScreen
      title={t('invite')}
      saveLabel={t('sendInvite')}
      schema={inviteSchema}
      onSave={invite}
      opens="Employee"
    >
      <TextField name="full_name" label={t('fullName')} keypad="name" />
      <TextField name="email" label={t('email')} keypad="email" />
      <RoleField />
      <TextField optional name="position" label={t('position')} />
      <TextField optional name="phone" label={t('phone')} keypad="phone" />
      <ChoiceField
        name="language"
        label={t('language')}
        values={[null, ...LANGUAGES]}
        labelOf={(code) => t(code ? `languages.${code}` : 'asTheirPhone')}
      />
    </FormScreen>
  );
};

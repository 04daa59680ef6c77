import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { ownDetailsSchema } from '#domain/kinds/profiles';
import { useMe, useProfileActions } from '#hooks/account/useAccount';
import { useFirstSeen } from '#hooks/sync/useDraft';
import { FormScreen } from '#screens/App/Shared/FormScreen';

export const ProfileFormScreen = () => {
  const { t } = useTranslation('account');
  const { edit } = useProfileActions();
  const me = useMe();
  const seen = useFirstSeen(me.path, me);
  return (
    <FormScreen
      title={t('editProfile')}
      schema={ownDetailsSchema}
      values={seen}
      onSave={(values) => edit(seen, values)}
    >
      <TextField name="full_name" label={t('fullName')} keypad="name" autoComplete="name" />
      <TextField
        optional
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        keypad="phone"
        autoComplete="tel"
      />
    </FormScreen>
  );
};

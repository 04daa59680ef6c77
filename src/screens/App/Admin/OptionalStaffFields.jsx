import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';

/** What an admin may add to a person's name, when inviting them or later. */
export const OptionalStaffFields = () => {
  const { t } = useTranslation('admin');
  return (
    <>
      <TextField optional name="position" label={t('position')} />
      <TextField optional name="phone" label={t('phone')} keypad="phone" />
      <TextField
        optional
        name="payroll_id"
        label={t('payrollId')}
        hint={t('payrollIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
};

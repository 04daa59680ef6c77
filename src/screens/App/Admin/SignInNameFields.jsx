import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { isField } from '#domain/people/roles';
import { suggestUsername } from '#domain/people/usernames';
import { usePeople } from '#hooks/directory/useDirectory';

/** An e-mail or, for field staff who have none, a username. */
export const SignInNameFields = ({ person }) => {
  const { t } = useTranslation('admin');
  const { values, setValues } = useFormikContext();
  // A former employee keeps their username.
  const staff = usePeople({ withAllFormer: true }).records;
  const hasNoEmail = values.username !== null;

  const setNoEmail = (on) => {
    const taken = new Set(staff.map(({ username }) => username));
    const username = person?.username ?? suggestUsername((person ?? values).full_name, taken);
    setValues({ ...values, email: null, username: on ? username : null });
  };

  return (
    <>
      {(isField(values) || hasNoEmail) && (
        <Card>
          <SwitchRow
            icon="qr"
            title={t('noEmail')}
            detail={t('noEmailHint')}
            value={hasNoEmail}
            onChange={setNoEmail}
          />
        </Card>
      )}
      {hasNoEmail && <TextField name="username" label={t('account:username')} keypad="email" />}
      {/* Also where a username will not do, because that is said under this field. */}
      {(!values.username?.trim() || !isField(values)) && (
        <TextField name="email" label={t('email')} keypad="email" />
      )}
    </>
  );
};

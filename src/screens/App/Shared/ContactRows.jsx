import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { useOtherApps } from '#hooks/app/useOtherApps';

export const ContactRows = ({ contact: { phone, email } }) => {
  const { t } = useTranslation();
  const { call, mail } = useOtherApps();
  return (
    <>
      {phone && (
        <ListRow
          role="link"
          icon="phone"
          color="primary"
          label={t('phone')}
          title={phone}
          onPress={() => call(phone)}
        />
      )}
      {email && (
        <ListRow
          role="link"
          icon="mail"
          color="primary"
          label={t('email')}
          title={email}
          onPress={() => mail(email)}
        />
      )}
    </>
  );
};

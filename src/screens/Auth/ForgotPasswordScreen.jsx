import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { useApp } from '#context/AppContext';
import { MailStep } from './MailStep.jsx';

export const ForgotPasswordScreen = () => {
  const { t, i18n } = useTranslation('auth');
  const { session } = useApp();
  return (
    <MailStep
      title={t('forgot.offer')}
      intro={t('forgot.intro')}
      note={<Callout icon="key" body={t('forgot.noEmail')} />}
      sendLabel={t('forgot.send')}
      send={(email) => session.resetPassword(email, i18n.language)}
    >
      {({ email }) => <Callout tone="green" body={t('forgot.sent', { email })} />}
    </MailStep>
  );
};

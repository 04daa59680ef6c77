import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Text } from '#components/atoms/Text';
import { TextField } from '#components/molecules/TextField';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { useApp } from '#context/AppContext';
import { CODE_MINUTES, codeSignInSchema } from '#domain/people/signIn';
import { showToast, useBusy } from '#hooks/app/useFeedback';
import { MailStep } from './MailStep.jsx';

export const CodeScreen = () => {
  const { t } = useTranslation('auth');
  const { session } = useApp();
  const [run, isBusy] = useBusy();
  const resend = (email) =>
    run(() => session.requestCode(email).then(() => showToast(t('code.sentAgain'))));

  return (
    <MailStep
      title={t('code.title')}
      intro={t('code.intro')}
      sendLabel={t('code.send')}
      skipLabel={t('code.haveOne')}
      send={session.requestCode}
    >
      {({ email, wasSent }) => (
        <Form
          schema={codeSignInSchema}
          initialValues={{ email, code: '' }}
          onSubmit={session.signInWithCode}
        >
          <Text color="quiet">
            {t(wasSent ? 'code.sent' : 'code.held', { email, minutes: CODE_MINUTES })}
          </Text>
          <TextField
            autoFocus
            name="code"
            label={t('code.field')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <FormFailure />
          <SubmitButton label={t('signIn')} offersRetry={false} />
          <Button
            kind="outline"
            label={t('code.sendAgain')}
            busy={isBusy}
            onPress={() => resend(email)}
          />
        </Form>
      )}
    </MailStep>
  );
};

import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Callout } from '#components/molecules/Callout';
import { TextField } from '#components/molecules/TextField';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { useApp, useStore } from '#context/AppContext';
import { isEmailLike, passwordSignInSchema } from '#domain/people/signIn';
import { AuthLayout } from './AuthLayout.jsx';
import { LanguageChoice } from './LanguageChoice.jsx';
import { PasswordField } from './PasswordField.jsx';

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const { session } = useApp();
  const { endedBy } = useStore(session);
  const goTo = (screen, login) =>
    navigation.navigate(screen, isEmailLike(login) ? { email: login } : { username: login });

  return (
    <AuthLayout title={t('signIn')} below={<LanguageChoice />}>
      <Form
        schema={passwordSignInSchema}
        initialValues={{ login: '', password: '' }}
        onSubmit={(values) => session.signInWithPassword(passwordSignInSchema.cast(values))}
      >
        {({ values: { login }, submitForm, submitCount }) => (
          <>
            {endedBy && submitCount === 0 && <Callout tone="amber" body={t(`errors:${endedBy}`)} />}
            <TextField name="login" label={t('login')} keypad="email" autoComplete="username" />
            <PasswordField onSubmitEditing={submitForm} />
            <FormFailure />
            <SubmitButton label={t('signIn')} offersRetry={false} />
            <Button
              kind="outline"
              icon="mail"
              label={t('code.offer')}
              onPress={() => goTo('Code', login)}
            />
            <Button
              kind="outline"
              icon="key"
              label={t('join.offer')}
              onPress={() => goTo('Join', login)}
            />
            <Button
              kind="plain"
              label={t('forgot.offer')}
              onPress={() => goTo('ForgotPassword', login)}
            />
          </>
        )}
      </Form>
    </AuthLayout>
  );
};

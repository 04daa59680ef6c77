import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { TextField } from '#components/molecules/TextField';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { useApp } from '#context/AppContext';
import { SHORTEST_PASSWORD, joinSchema } from '#domain/people/joining';
import { AuthLayout } from './AuthLayout.jsx';
import { LanguageChoice } from './LanguageChoice.jsx';
import { PasswordField } from './PasswordField.jsx';

export const JoinScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const { session } = useApp();
  const { username = '', code = '' } = route.params ?? {};

  return (
    <AuthLayout
      title={t('join.title')}
      intro={t(code ? 'join.introScanned' : 'join.intro')}
      below={<LanguageChoice />}
    >
      <Form
        key={code}
        schema={joinSchema}
        initialValues={{ username, code, password: '' }}
        onSubmit={(values) => session.join(joinSchema.cast(values))}
      >
        {({ submitForm }) => (
          <>
            <TextField
              name="username"
              label={t('account:username')}
              keypad="email"
              autoComplete="username"
            />
            <TextField
              name="code"
              label={t('join.code')}
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
            />
            <PasswordField
              label={t('join.password')}
              hint={t('join.passwordHint', { min: SHORTEST_PASSWORD })}
              autoComplete="new-password"
              onSubmitEditing={submitForm}
            />
            <FormFailure />
            <SubmitButton label={t('join.submit')} offersRetry={false} />
          </>
        )}
      </Form>
      <Button kind="plain" label={t('backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthLayout>
  );
};

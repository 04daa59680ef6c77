import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { IconButton } from '#components/atoms/IconButton';
import { Callout } from '#components/molecules/Callout';
import { optionsOf } from '#components/molecules/ChoiceField';
import { Segments } from '#components/molecules/Segments';
import { TextField } from '#components/molecules/TextField';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { useApp, useStore } from '#context/AppContext';
import { LANGUAGES } from '#domain/kinds/profiles';
import { passwordSignInSchema } from '#domain/people/signIn';
import { useSignedOutLanguage } from '#hooks/account/useLanguage';
import { AuthLayout } from './AuthLayout.jsx';

const PasswordField = (props) => {
  const { t } = useTranslation('auth');
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'hidden' : 'visible'}
      label={t(isShown ? 'hide' : 'show')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      name="password"
      label={t('password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      button={toggle}
      {...props}
    />
  );
};

export const SignInScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation('auth');
  const { session } = useApp();
  const { endedBy } = useStore(session);
  const chooseLanguage = useSignedOutLanguage();
  const languages = optionsOf(LANGUAGES, (code) => t(`languages.${code}`));

  return (
    <AuthLayout
      title={t('signIn')}
      below={
        <Segments
          label={t('language')}
          options={languages}
          value={i18n.language}
          onChange={chooseLanguage}
        />
      }
    >
      <Form
        schema={passwordSignInSchema}
        initialValues={{ email: '', password: '' }}
        onSubmit={(values) => session.signInWithPassword(passwordSignInSchema.cast(values))}
      >
        {({ values: { email }, submitForm, submitCount }) => (
          <>
            {endedBy && submitCount === 0 && <Callout tone="amber" body={t(`errors:${endedBy}`)} />}
            <TextField name="email" label={t('email')} keypad="email" autoComplete="username" />
            <PasswordField onSubmitEditing={submitForm} />
            <FormFailure />
            <SubmitButton label={t('signIn')} offersRetry={false} />
            <Button
              kind="outline"
              icon="mail"
              label={t('code.offer')}
              onPress={() => navigation.navigate('Code', { email })}
            />
            <Button
              kind="plain"
              label={t('forgot.offer')}
              onPress={() => navigation.navigate('ForgotPassword', { email })}
            />
          </>
        )}
      </Form>
    </AuthLayout>
  );
};

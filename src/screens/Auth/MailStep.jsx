import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { TextField } from '#components/molecules/TextField';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { addressSchema } from '#domain/people/signIn';
import { AuthLayout } from './AuthLayout.jsx';

/** Asks for an address, has a message sent to it, and then draws `children(email)`. */
export const MailStep = ({ title, intro, sendLabel, send, children }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { params } = useRoute();
  const [sentTo, setSentTo] = useState(null);

  const submit = async (values) => {
    const { email } = addressSchema.cast(values);
    await send(email);
    setSentTo(email);
  };

  return (
    <AuthLayout title={title} intro={!sentTo && intro}>
      {sentTo ? (
        children(sentTo)
      ) : (
        <Form
          key="address"
          schema={addressSchema}
          initialValues={{ email: params?.email ?? '' }}
          onSubmit={submit}
        >
          <TextField name="email" label={t('email')} keypad="email" autoComplete="email" />
          <FormFailure />
          <SubmitButton label={sendLabel} />
        </Form>
      )}
      <Button kind="plain" label={t('backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthLayout>
  );
};

import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { TextField } from '#components/molecules/TextField';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { addressSchema } from '#domain/people/signIn';
import { AuthLayout } from './AuthLayout.jsx';

const SkipButton = ({ label, onSkip }) => {
  const { values, setFieldTouched } = useFormikContext();
  const skip = () =>
    addressSchema.isValidSync(values)
      ? onSkip(addressSchema.cast(values))
      : setFieldTouched('email');
  return <Button kind="outline" label={label} onPress={skip} />;
};

/**
 * Asks for an address, has a message sent to it, and then draws `children({ email, wasSent })`.
 * With a `skipLabel`, someone who holds the message already can go on without another.
 */
export const MailStep = ({ title, intro, note, sendLabel, skipLabel, send, children }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { params } = useRoute();
  const [answer, setAnswer] = useState(null);

  const submit = async (values) => {
    const { email } = addressSchema.cast(values);
    await send(email);
    setAnswer({ email, wasSent: true });
  };

  return (
    <AuthLayout title={title} intro={!answer && intro}>
      {answer ? (
        children(answer)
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
          {skipLabel && <SkipButton label={skipLabel} onSkip={setAnswer} />}
          {note}
        </Form>
      )}
      <Button kind="plain" label={t('backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthLayout>
  );
};

import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '#components/atoms/Button';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { TextField } from '#components/molecules/TextField';
import { SignaturePad } from '#components/organisms/SignaturePad';
import { useApp } from '#context/AppContext';

/** A form's `signature`. Its first stroke fixes its time, and what it covers: `fingerprintsOf(values)`. */
export const SignatureFields = ({ fingerprintsOf = () => [] }) => {
  const { t } = useTranslation('signature');
  const { clock } = useApp().services;
  const { setValues } = useFormikContext();
  const [{ value }, meta] = useField('signature.drawing');

  const draw = (drawing) => {
    Keyboard.dismiss();
    setValues((values) => {
      const isFirst = values.signature.drawing === '';
      const moment = isFirst && { signed_at: clock.now(), covers: fingerprintsOf(values) };
      return { ...values, signature: { ...values.signature, ...moment, drawing } };
    });
  };
  return (
    <>
      <TextField name="signature.name" label={t('name')} keypad="name" />
      <FieldFrame label={t('pad')} hint={t('hint')} meta={meta}>
        <SignaturePad
          drawing={value}
          label={t('pad')}
          invalid={meta.touched && Boolean(meta.error)}
          onChange={draw}
        />
      </FieldFrame>
      <Button
        kind="plain"
        icon="undo"
        label={t('clear')}
        disabled={!value}
        onPress={() => draw('')}
      />
    </>
  );
};

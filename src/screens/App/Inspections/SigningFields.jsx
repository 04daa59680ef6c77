import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Section } from '#components/molecules/Section';
import { inspectionFingerprints } from '#domain/inspections/sheet';
import { BLANK_SIGNATURE, changesSince, signatureSchema } from '#domain/signatures/signature';
import { useConfirm } from '#hooks/app/useConfirm';
import { SignatureCard } from '#screens/App/Signatures/SignatureCard';
import { SignatureFields } from '#screens/App/Signatures/SignatureFields';

/** An inspection's optional signature. The pad is put away once signed, so that no scroll marks it. */
export const SigningFields = () => {
  const { t } = useTranslation('signature');
  const confirm = useConfirm();
  const { values, setFieldValue, setFieldTouched } = useFormikContext();
  const { signature, is_signing: isSigning } = values;
  const setSigning = (value) => setFieldValue('is_signing', value, false);

  if (!signature) {
    const begin = () => {
      setFieldTouched('signature', false, false);
      setFieldValue('signature', BLANK_SIGNATURE);
      setSigning(true);
    };
    return <Button kind="outline" icon="signature" label={t('add')} onPress={begin} />;
  }

  const isWhole = signatureSchema.isValidSync(signature);
  const remove = async () => {
    if (!signature?.drawing || (await confirm('signature:removal', { danger: true })))
      setFieldValue('signature', null);
  };
  return (
    <Section title={t('title')} action={{ label: t('removal.yes'), onPress: remove }}>
      {isWhole && !isSigning ? (
        <SignatureCard
          signature={signature}
          changes={changesSince(signature, inspectionFingerprints(values))}
        />
      ) : (
        <>
          <SignatureFields fingerprintsOf={inspectionFingerprints} />
          <Button
            kind="outline"
            label={t('save')}
            disabled={!isWhole}
            onPress={() => setSigning(false)}
          />
        </>
      )}
    </Section>
  );
};

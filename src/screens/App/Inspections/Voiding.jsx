import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Callout } from '#components/molecules/Callout';
import { canVoid, voidingSchema } from '#domain/inspections/voiding';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { usePrompt } from '#hooks/app/usePrompt';
import { useNames } from '#hooks/directory/useDirectory';
import { useInspectionActions } from '#hooks/inspections/useInspections';

export const VoidCallout = ({ voided: { by, at, reason } }) => {
  const { t } = useTranslation('inspections');
  const [format, nameOf] = [useFormat(), useNames()];
  return (
    <Callout
      tone="amber"
      icon="cancel"
      title={t('void.notice')}
      body={t('void.story', { name: nameOf(by), day: format.date(at), reason })}
    />
  );
};

export const VoidButton = ({ inspection, site }) => {
  const { t } = useTranslation('inspections');
  const { makeVoid } = useInspectionActions();
  const isOffered = canVoid(useUser(), inspection) && !inspection.voided;
  const ask = usePrompt(isOffered && `voiding ${inspection.id}`, {
    ...t('void.question', { returnObjects: true }),
    schema: voidingSchema,
    onSubmit: (values) => makeVoid(site, inspection, values),
  });
  return (
    isOffered && <Button kind="caution" icon="cancel" label={t('void.button')} onPress={ask} />
  );
};

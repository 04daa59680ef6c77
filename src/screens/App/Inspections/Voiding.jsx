import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { canVoidOrRestore, voidLogOf, voidingSchema } from '#domain/inspections/voiding';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { usePrompt } from '#hooks/app/usePrompt';
import { useNames } from '#hooks/directory/useDirectory';
import { useInspectionActions } from '#hooks/inspections/useInspections';

export const VoidCallout = ({ inspection, site }) => {
  const { t } = useTranslation('inspections');
  const [format, nameOf, user] = [useFormat(), useNames(), useUser()];
  const [{ restore }, confirm, attempt] = [useInspectionActions(), useConfirm(), useAttempt()];
  const { by, at, reason } = inspection.voided;
  const onPress = () =>
    attempt(async () => {
      if (await confirm('inspections:restore')) await restore(site, inspection);
    });
  return (
    <Callout
      tone="amber"
      icon="cancel"
      title={t('void.notice')}
      body={t('void.story', { name: nameOf(by), day: format.date(at), reason })}
      actions={[canVoidOrRestore(user, inspection) && { label: t('restore.button'), onPress }]}
    />
  );
};

/** A first voiding is told by the callout alone. */
export const VoidLog = ({ inspection }) => {
  const { t } = useTranslation('inspections');
  const [format, nameOf, log] = [useFormat(), useNames(), voidLogOf(inspection)];
  return (
    log.length > 1 && (
      <RowGroup title={t('thread:activity')}>
        {log.map(({ by, at, reason }, index) => (
          <ListRow
            key={index}
            icon={reason ? 'cancel' : 'undo'}
            label={format.moment(at)}
            title={t(reason ? 'void.voidedBy' : 'void.restoredBy', { name: nameOf(by) })}
            detail={reason && `“${reason}”`}
          />
        ))}
      </RowGroup>
    )
  );
};

export const VoidButton = ({ inspection, site }) => {
  const { t } = useTranslation('inspections');
  const { makeVoid } = useInspectionActions();
  const isOffered = canVoidOrRestore(useUser(), inspection) && !inspection.voided;
  const ask = usePrompt(isOffered && `voiding ${inspection.id}`, {
    ...t('void.question', { returnObjects: true }),
    schema: voidingSchema,
    onSubmit: (values) => makeVoid(site, inspection, values),
  });
  return (
    isOffered && <Button kind="caution" icon="cancel" label={t('void.button')} onPress={ask} />
  );
};

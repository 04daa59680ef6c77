import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { usePicker } from '#components/organisms/LivePicker';
import { UNDECIDED_RFP_STAGES } from '#domain/kinds/rfps';
import { isDeskStaff } from '#domain/people/roles';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useRfpActions, useRfps } from '#hooks/rfps/useRfps';
import { usePeopleOptions } from '#screens/App/Shared/options';

/** Asks for a new owner for the undecided RFPs of someone who can no longer see them. */
export const OwnerlessRfps = ({ person }) => {
  const { t } = useTranslation('admin');
  const { records } = useRfps({ stage: UNDECIDED_RFP_STAGES, owner: person.id });
  const { edit } = useRfpActions();
  const attempt = useAttempt();
  const ask = usePicker({
    title: t('ownerless.choose'),
    options: usePeopleOptions({ isEligible: isDeskStaff }),
  });
  const count = records.length;
  if (count === 0) return null;

  const reassign = async () => {
    const picked = await ask();
    if (!picked) return;
    await Promise.all(records.map((rfp) => edit(rfp, { owner_id: picked.value })));
    showToast(t('ownerless.done', { count }));
  };
  return (
    <Callout
      tone="amber"
      icon="rfp"
      title={t('ownerless.title', { count })}
      body={t('ownerless.body', { name: person.full_name })}
      actions={[{ label: t('ownerless.choose'), onPress: () => attempt(reassign) }]}
    />
  );
};

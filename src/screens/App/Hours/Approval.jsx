import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { Callout } from '#components/molecules/Callout';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { totalOf } from '#domain/hours/hours';
import { digestOf } from '#domain/hours/payroll';
import { isAdmin } from '#domain/people/roles';
import { checkedPeriod } from '#domain/time/periods';
import { useUser } from '#hooks/account/useAccount';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useNames } from '#hooks/directory/useDirectory';
import { useManageHours } from '#hooks/hours/useHoursSettings';

// With any other obstacle, these days are not up for approval at all.
export const isUpForApproval = ({ obstacle, visits, lines }) =>
  [undefined, 'flagsOpen', 'visitsOpen'].includes(obstacle) && visits.length + lines.length > 0;

const Note = (props) => <Text variant="small" color="quiet" {...props} />;

const Approved = ({ approval }) => {
  const { t } = useTranslation('hours');
  const [format, nameOf, user] = [useCompanyFormat(), useNames(), useUser()];
  const [confirm, manage] = [useConfirm(), useManageHours()];
  const [run, isBusy] = useBusy();
  const withdraw = async () =>
    (await confirm('hours:withdraw', { danger: true })) &&
    run(() => manage('withdraw', checkedPeriod(approval)));
  return (
    <>
      <Note>
        {t('approvedBy', {
          name: nameOf(approval.approved_by),
          when: format.date(approval.created_at),
        })}
      </Note>
      {isAdmin(user) && (
        <Button
          kind="plain"
          icon="undo"
          label={t('withdraw.yes')}
          busy={isBusy}
          onPress={withdraw}
        />
      )}
    </>
  );
};

/** Where a period stands, and the way to its parts if it is not all one. */
export const ApprovalState = ({ payroll, onOpen }) => {
  const { t } = useTranslation('hours');
  const [ask, format] = [useSheet(), useCompanyFormat()];
  const { parts, obstacle, isApproved } = payroll;
  if (isApproved && parts.length === 1) return <Approved approval={parts[0].approval} />;

  const periods = parts.map((part) => checkedPeriod(part.approval ?? part));
  const choosePart = async () => {
    const options = parts.map(({ approval }, index) => ({
      value: index,
      icon: approval ? 'lock' : 'calendar',
      label: format.period(periods[index]),
      detail: t(approval ? 'approved' : 'notApproved'),
    }));
    const picked = await ask(PickerSheet, { title: t('periods:period'), options });
    if (picked) onOpen(periods[picked.value]);
  };
  return (
    <>
      {obstacle && !isApproved && !isUpForApproval(payroll) && (
        <Note>{t(`errors:${obstacle}`)}</Note>
      )}
      {obstacle === 'periodPartlyApproved' && (
        <Button kind="outline" label={t('showParts')} onPress={choosePart} />
      )}
    </>
  );
};

/** Flagged visits that arrived after their period was approved, where nobody would look again. */
export const UncheckedEarlier = ({ payroll: { unchecked }, onOpen }) => {
  const { t } = useTranslation('hours');
  const format = useCompanyFormat();
  if (unchecked.length === 0) return null;
  const period = checkedPeriod(unchecked[0]);
  return (
    <Callout
      tone="amber"
      icon="flag"
      body={t('uncheckedEarlier', { period: format.period(period) })}
      actions={[{ label: t('openPeriod'), onPress: () => onOpen(period) }]}
    />
  );
};

export const ApproveBar = ({ payroll, concerns }) => {
  const { t } = useTranslation('hours');
  const [format, confirm, manage] = [useCompanyFormat(), useConfirm(), useManageHours()];
  const [run, isBusy] = useBusy();
  const { period, obstacle, lines } = payroll;

  const approve = async () => {
    const facts = {
      hours: format.hours(totalOf(lines).total),
      period: format.period(period),
      warning: concerns.length > 0 && t('concern.unanswered', { count: concerns.length }),
    };
    if (await confirm('hours:approve', facts))
      await run(() => manage('approve', { ...period, digest: digestOf(payroll) }));
  };
  return (
    <ActionBar above={obstacle && <Note centered>{t(`errors:${obstacle}`)}</Note>}>
      <Button
        grow
        large
        icon="check"
        label={t('approve.open')}
        disabled={Boolean(obstacle)}
        busy={isBusy}
        onPress={approve}
      />
    </ActionBar>
  );
};

import { useTranslation } from 'react-i18next';
import { Spinner } from '#components/atoms/Spinner';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { showToast, useBusy } from '#hooks/app/useFeedback';
import { useOtherApps } from '#hooks/app/useOtherApps';
import { usePushDelivery, usePushPermission } from '#hooks/notifications/useNotifications';

/** Says why pushes do not reach this phone, when they do not. */
export const PushWarning = () => {
  const { t } = useTranslation('notifications');
  const { permission } = usePushPermission();
  const { isUnregistered, registerAgain } = usePushDelivery();
  const { systemSettings } = useOtherApps();
  const [run, busy] = useBusy();
  const cause = permission === 'denied' ? 'denied' : isUnregistered && 'unregistered';
  if (!cause) return null;

  const remedies = {
    denied: { label: t('denied.open'), onPress: systemSettings },
    unregistered: { label: t('unregistered.retry'), busy, onPress: () => run(registerAgain) },
  };
  return (
    <Callout
      tone="amber"
      icon="muted"
      title={t(`${cause}.title`)}
      body={t(`${cause}.body`)}
      actions={[remedies[cause]]}
    />
  );
};

export const PushTestRow = () => {
  const { t } = useTranslation('notifications');
  const { sendTest } = usePushDelivery();
  const [run, isSending] = useBusy();
  const test = async () => {
    const outcome = await sendTest();
    showToast(t(`test.${outcome}`), { icon: outcome === 'sent' ? 'done' : 'warning' });
  };
  return (
    <ListRow
      icon="send"
      color="primary"
      title={t('sendTest')}
      trailing={isSending && <Spinner />}
      onPress={() => run(test)}
    />
  );
};

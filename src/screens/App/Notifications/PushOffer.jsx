import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { useAttempt } from '#hooks/app/useFeedback';
import { usePushPermission } from '#hooks/notifications/useNotifications';

/** Gives the reason first, because the system lets an app ask only once or twice. */
export const PushOffer = ({ isLasting }) => {
  const { t } = useTranslation('notifications');
  const { permission, isOffered, ask, closeOffer } = usePushPermission();
  const attempt = useAttempt();
  if (isLasting ? permission !== 'unasked' : !isOffered) return null;
  const actions = [
    { label: t('offer.yes'), onPress: () => attempt(ask) },
    !isLasting && { label: t('offer.no'), onPress: closeOffer },
  ];
  return <Callout icon="bell" title={t('offer.title')} body={t('offer.body')} actions={actions} />;
};

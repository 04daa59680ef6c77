import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { useIsShortOfRoom } from '#hooks/sync/useStorageRoom';

export const StorageWarning = () => {
  const { t } = useTranslation('home');
  return (
    useIsShortOfRoom() && (
      <Callout tone="amber" title={t('shortOfRoom.title')} body={t('shortOfRoom.body')} />
    )
  );
};

import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { RecordList } from '#components/organisms/RecordList';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNotices } from '#hooks/sync/useNotices';
import {
  useOutboxActions,
  useSendingSummary,
  useSyncedAt,
  useWaitingItems,
} from '#hooks/sync/useOutbox';
import { Screen } from '#screens/App/Shared/Screen';
import { NoticeCard } from './NoticeCard.jsx';
import { WaitingCard } from './WaitingCard.jsx';

export const WaitingScreen = () => {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { isOnline, isOutdated, waiting, troubled } = useSendingSummary();
  const { list: notices, unreadable } = useNotices();
  const { sendNow, dismissUnreadable } = useOutboxActions();
  const records = useWaitingItems();
  const syncedAt = useSyncedAt();

  const discardUnreadable = async () =>
    (await confirm('sync:discardOne', { danger: true })) && dismissUnreadable();

  const header = (
    <>
      {isOutdated && <Callout tone="red" title={t('outdated.title')} body={t('outdated.body')} />}
      <Callout
        tone={isOnline ? 'green' : 'amber'}
        icon={isOnline ? 'done' : 'offline'}
        title={t(isOnline ? 'online' : 'offline')}
        body={syncedAt ? t('lastSynced', { when: format.moment(syncedAt) }) : t('neverSynced')}
        actions={[!isOnline && { label: t('retry'), icon: 'retry', onPress: sendNow }]}
      />
      {unreadable > 0 && (
        <Callout
          tone="red"
          body={t('unreadable', { count: unreadable })}
          actions={[
            {
              label: t('discardOne.yes'),
              kind: 'danger',
              onPress: () => attempt(discardUnreadable),
            },
          ]}
        />
      )}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={waiting > 0 && t('waiting', { count: waiting })}
      hasBanner={false}
    >
      <RecordList
        list={{ records, refresh: sendNow }}
        Item={WaitingCard}
        header={header}
        empty={troubled === 0 && { icon: 'unsent', title: t('empty.title'), body: t('empty.body') }}
      />
    </Screen>
  );
};

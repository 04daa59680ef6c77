import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { RecordList } from '#components/organisms/RecordList';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import {
  useNotificationActions,
  useNotifications,
  useUnreadCount,
} from '#hooks/notifications/useNotifications';
import { Screen } from '#screens/App/Shared/Screen';
import { NotificationCard } from './NotificationCard.jsx';

export const NotificationsScreen = ({ navigation }) => {
  const { t } = useTranslation('notifications');
  const list = useNotifications();
  const unread = useUnreadCount();
  const format = useFormat();
  const attempt = useAttempt();
  const { markAllRead } = useNotificationActions();
  const dayOf = useCallback(({ created_at }) => format.day(created_at), [format]);
  const settings = { label: t('settings'), onPress: () => navigation.navigate('Settings') };

  return (
    <Screen title={t('title')} actions={[{ icon: 'settings', ...settings }]}>
      <RecordList
        list={list}
        Item={NotificationCard}
        headingOf={dayOf}
        header={
          unread > 0 && (
            <Button
              kind="outline"
              icon="check"
              label={t('markAllRead')}
              onPress={() => attempt(() => markAllRead(list.records[0]))}
            />
          )
        }
        empty={{
          icon: 'bell',
          title: t('empty.title'),
          body: t('empty.body'),
          action: { kind: 'outline', ...settings },
        }}
      />
    </Screen>
  );
};

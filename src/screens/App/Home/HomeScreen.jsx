import { useTranslation } from 'react-i18next';
import { Page } from '#components/molecules/Page';
import { isManager, isOffice } from '#domain/people/roles';
import { useMe } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useNewestNotifications, useUnreadCount } from '#hooks/notifications/useNotifications';
import { NotificationCard } from '#screens/App/Notifications/NotificationCard';
import { PushOffer } from '#screens/App/Notifications/PushOffer';
import { ScheduleShortcuts } from '#screens/App/Schedule/ScheduleShortcuts';
import { Screen } from '#screens/App/Shared/Screen';
import { ShortList } from '#screens/App/Shared/ShortList';
import { OfficeCounts, OwnCounts, TeamCounts } from './Counts.jsx';
import { NextJob } from './NextJob.jsx';
import { StorageWarning } from './StorageWarning.jsx';

const partOfDay = (now) => {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
};

export const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation('home');
  const me = useMe();
  const openNotifications = () => navigation.navigate('Notifications');
  return (
    <Screen
      title={t(`greeting.${useAsTimePasses(partOfDay)}`, { name: me.full_name.split(' ')[0] })}
      subtitle={useAsTimePasses(useFormat().longDay)}
      actions={[
        {
          icon: 'bell',
          label: t('notifications:title'),
          badge: useUnreadCount(),
          onPress: openNotifications,
        },
      ]}
    >
      <Page>
        <NextJob />
        <StorageWarning />
        <PushOffer />
        {isManager(me) && <TeamCounts />}
        {isManager(me) && <ScheduleShortcuts />}
        {isOffice(me) && <OfficeCounts />}
        <OwnCounts />
        <ShortList
          title={t('latest')}
          list={useNewestNotifications()}
          Item={NotificationCard}
          most={5}
          emptyText={t('notifications:empty.body')}
          onSeeAll={openNotifications}
        />
      </Page>
    </Screen>
  );
};

import { useTranslation } from 'react-i18next';
import { Row, Stack } from '#components/atoms/Layout';
import { Page } from '#components/molecules/Page';
import { isManager, isOffice } from '#domain/people/roles';
import { useMe } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useNewestNotifications, useUnreadCount } from '#hooks/notifications/useNotifications';
import { HomeBoard } from '#screens/App/Board/HomeBoard';
import { NotificationCard } from '#screens/App/Notifications/NotificationCard';
import { PushOffer } from '#screens/App/Notifications/PushOffer';
import { Screen } from '#screens/App/Shared/Screen';
import { ShortList } from '#screens/App/Shared/ShortList';
import { useHasRoomForTable } from '#themes/useColumn';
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
  // Beside a Board that is a table, the rest keeps a readable width by taking two columns.
  const isWide = useHasRoomForTable() && isManager(me);
  const Columns = isWide ? Row : Stack;
  const openNotifications = () => navigation.navigate('Notifications');
  return (
    <Screen
      wide={isWide}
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
        {isManager(me) && <HomeBoard />}
        <Columns gap="lg" {...(isWide && { top: true })}>
          <Stack gap="lg" grow={isWide}>
            <NextJob />
            <StorageWarning />
            <PushOffer />
            {isManager(me) && <TeamCounts />}
            {isOffice(me) && <OfficeCounts />}
            <OwnCounts />
          </Stack>
          <Stack grow={isWide}>
            <ShortList
              title={t('latest')}
              list={useNewestNotifications()}
              Item={NotificationCard}
              most={5}
              emptyText={t('notifications:empty.body')}
              onSeeAll={openNotifications}
            />
          </Stack>
        </Columns>
      </Page>
    </Screen>
  );
};

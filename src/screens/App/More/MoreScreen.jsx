import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { isAdmin, isDeskStaff } from '#domain/people/roles';
import { useMe } from '#hooks/account/useAccount';
import { useUnreadCount } from '#hooks/notifications/useNotifications';
import { useSendingSummary } from '#hooks/sync/useOutbox';
import { Avatar } from '#screens/App/Shared/Avatar';
import { Screen } from '#screens/App/Shared/Screen';

export const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const me = useMe();
  const unread = useUnreadCount();
  const { waiting, troubled } = useSendingSummary();

  const link = (screen, icon, title, count) => (
    <ListRow
      icon={icon}
      title={title}
      trailing={count > 0 ? <Badge count={count} /> : undefined}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Screen title={t('tab.more')}>
      <Page>
        <RowGroup>
          <ListRow
            leading={<Avatar id={me.id} size={52} />}
            title={me.full_name}
            detail={t('account:profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        <RowGroup>
          {link('Notifications', 'bell', t('notifications:title'), unread)}
          {link('Waiting', 'unsent', t('sync:title'), waiting || troubled)}
          {link('Week', 'calendar', t('board:week.mine'))}
          {link('MyHours', 'clock', t('hours:mine'))}
        </RowGroup>
        <RowGroup>
          {isDeskStaff(me) && link('Rfps', 'rfp', t('rfps:title'))}
          {link('Clients', 'client', t('directory:clients'))}
          {link('Employees', 'people', t('directory:employees'))}
          {link('Files', 'folder', t('files:title'))}
        </RowGroup>
        {isDeskStaff(me) && (
          <>
            <RowGroup title={t('menu.scheduling')}>
              {link('RepeatingJobs', 'renew', t('schedule:repeatingJobs'))}
              {link('Absences', 'away', t('schedule:absences.title'))}
              {link('Closures', 'closed', t('schedule:closures.title'))}
            </RowGroup>
            <RowGroup title={t('menu.quality')}>
              {link('Inspections', 'inspect', t('inspections:title'))}
              {link('Templates', 'template', t('scope:templates'))}
              {link('Supplies', 'supplies', t('reporting:requests'))}
            </RowGroup>
            <RowGroup title={t('menu.payroll')}>
              {link('Hours', 'money', t('hours:title'))}
              {link('Buildings', 'site', t('hours:buildings.title'))}
              {link('Exports', 'sheet', t('exports:title'))}
            </RowGroup>
          </>
        )}
        <RowGroup>
          {link('Settings', 'settings', t('account:settings'))}
          {isAdmin(me) && link('Admin', 'admin', t('admin:title'))}
        </RowGroup>
      </Page>
    </Screen>
  );
};

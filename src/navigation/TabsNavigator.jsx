import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TabStrip } from '#components/organisms/TabStrip';
import { useUnreadCount } from '#hooks/notifications/useNotifications';
import { HomeScreen } from '#screens/App/Home/HomeScreen';
import { MoreScreen } from '#screens/App/More/MoreScreen';
import { TasksScreen } from '#screens/App/Tasks/TasksScreen';
import { TicketsScreen } from '#screens/App/Tickets/TicketsScreen';
import { OrdersScreen } from '#screens/App/WorkOrders/OrdersScreen';
import { useStyles } from '#themes/useStyles';

const Tabs = createBottomTabNavigator();

const BottomTabs = ({ state, navigation }) => {
  const { t } = useTranslation();
  const { colors } = useStyles().theme;
  const tabs = {
    Home: { icon: 'home', label: t('tab.home') },
    Tickets: { icon: 'ticket', label: t('tab.tickets') },
    Orders: { icon: 'order', label: t('tab.workOrders') },
    Tasks: { icon: 'task', label: t('tab.tasks') },
    More: { icon: 'more', label: t('tab.more'), badge: useUnreadCount() },
  };
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.header }}>
      <TabStrip state={state} navigation={navigation} tabs={tabs} />
    </SafeAreaView>
  );
};

export const TabsNavigator = () => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <BottomTabs {...props} />}
  >
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Tickets" component={TicketsScreen} />
    <Tabs.Screen name="Orders" component={OrdersScreen} />
    <Tabs.Screen name="Tasks" component={TasksScreen} />
    <Tabs.Screen name="More" component={MoreScreen} />
  </Tabs.Navigator>
);

import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue } from 'react';
import { Page } from '#components/molecules/Page';
import { TabStrip } from '#components/organisms/TabStrip';
import { SendingBanner } from '#screens/App/Shared/SendingBanner';

const Tabs = createMaterialTopTabNavigator();
const TabsContext = createContext(null);

const TabBar = (props) => (
  <>
    <TabStrip underlined tabs={use(TabsContext)} {...props} />
    <SendingBanner />
  </>
);

// A tab that is out of sight catches up after the one in front has been drawn.
const TabPage = ({ route }) => {
  const page = <Page>{use(TabsContext)[route.name].content}</Page>;
  const laggingPage = useDeferredValue(page);
  return useIsFocused() ? page : laggingPage;
};

const Navigator = () => (
  <Tabs.Navigator
    backBehavior="none"
    screenOptions={{ lazy: true }}
    tabBar={(props) => <TabBar {...props} />}
  >
    {['Details', 'Checklist', 'Photos', 'Activity'].map((name) => (
      <Tabs.Screen key={name} name={name} component={TabPage} />
    ))}
  </Tabs.Navigator>
);

/** `tabs` holds each tab's `{ icon, label, isDone, content }`. */
export const OrderTabs = ({ tabs }) => (
  <TabsContext value={tabs}>
    <Navigator />
  </TabsContext>
);

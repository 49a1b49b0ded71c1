import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InTabsContext } from '../contexts/NavigatorContext.js';
import { useViewer } from '../hooks/useProduction.js';
import { TAB_ROUTES } from './routeTable.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const renderTabBar = (props) => <TabBar {...props} />;

/** A production's home. */
export default function ProductionTabs() {
  const viewer = useViewer();
  const landing = TAB_ROUTES.find(({ tab }) => tab?.landsFor?.(viewer)) ?? TAB_ROUTES[0];
  return (
    <InTabsContext value>
      <Tabs.Navigator
        detachInactiveScreens
        initialRouteName={landing.name}
        backBehavior="fullHistory"
        screenOptions={SCREEN_OPTIONS}
        tabBar={renderTabBar}
      >
        {TAB_ROUTES.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </InTabsContext>
  );
}

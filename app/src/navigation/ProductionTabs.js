import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { InTabsContext } from '../contexts/NavigatorContext.js';
import { useViewer } from '../hooks/useProduction.js';
import { TAB_ROUTES } from './routeTable.js';
import { framed } from './ScreenFrame.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/** A production's home. */
export default function ProductionTabs() {
  const viewer = useViewer();
  const landing = TAB_ROUTES.find(({ tab }) => tab?.landsFor?.(viewer)) ?? TAB_ROUTES[0];
  return (
    <InTabsContext value>
      <Tabs.Navigator
        detachInactiveScreens={Platform.OS !== 'web'}
        screenLayout={framed}
        initialRouteName={landing.name}
        backBehavior="fullHistory"
        screenOptions={SCREEN_OPTIONS}
        tabBar={(props) => <TabBar {...props} landingTab={landing.name} />}
      >
        {TAB_ROUTES.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </InTabsContext>
  );
}

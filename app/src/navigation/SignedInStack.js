import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Platform } from 'react-native';
import ProductionGate from '../components/shell/ProductionGate.js';
import { PRODUCTION_ROUTES } from '../constants/routes/productions.js';
import { PALETTES } from '../constants/tokens.js';
import { NavigatorContext } from '../contexts/NavigatorContext.js';
import { useServices } from '../hooks/useStore.js';
import { createNavigator, LINKS } from './navigator.js';
import ProductionTabs from './ProductionTabs.js';
import { OVERLAYS, routeNamed, STACK_ROUTES } from './routeTable.js';
import ScreenFrame, { framed } from './ScreenFrame.js';

const Stack = createStackNavigator();

const { ground, bar } = PALETTES.house;
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: ground, card: bar } };
const SCREEN_OPTIONS = {
  headerShown: false,
  // In a browser, lists would mount every row in a card with no flex, or on a detached screen.
  cardStyle: { flex: 1 },
  ...Platform.select({ web: { detachPreviousScreen: false } }),
};
const HOME = { name: PRODUCTION_ROUTES.home, component: ProductionTabs, inProduction: true };

const DOCUMENT_TITLE = {
  formatter(options, current) {
    const route = routeNamed(current?.name);
    return [route?.title ?? route?.tab?.label, 'Wingcall'].filter(Boolean).join(' · ');
  },
};

const withinProduction = ({ route, children }) => (
  <ScreenFrame>
    <ProductionGate productionId={route.params.productionId}>{children}</ProductionGate>
  </ScreenFrame>
);

/** One stack over the five tabs. */
export default function SignedInStack() {
  const { links } = useServices();
  const [navigator] = useState(createNavigator);
  const [linking] = useState(() => ({ ...links.linking, config: LINKS }));
  const [isReady, setIsReady] = useState(false);
  const { container } = navigator;

  return (
    <NavigatorContext value={navigator}>
      <NavigationContainer
        ref={container}
        theme={THEME}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {[...STACK_ROUTES, HOME].map(({ name, component, options, inProduction }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
              layout={inProduction ? withinProduction : framed}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {isReady && OVERLAYS.map((Overlay, index) => <Overlay key={index} />)}
    </NavigatorContext>
  );
}

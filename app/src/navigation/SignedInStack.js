import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import ProductionGate from '../components/shell/ProductionGate.js';
import { PRODUCTION_ROUTES } from '../constants/routes/productions.js';
import { PALETTES } from '../constants/tokens.js';
import { NavigatorContext } from '../contexts/NavigatorContext.js';
import { useServices } from '../hooks/useStore.js';
import { createNavigator, LINKS } from './navigator.js';
import ProductionTabs from './ProductionTabs.js';
import { OVERLAYS, routeNamed, STACK_ROUTES } from './routeTable.js';

const Stack = createStackNavigator();

const { ground, bar } = PALETTES.house;
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: ground, card: bar } };
// Without the card's flex, a browser gives lists no height and they mount every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const HOME = { name: PRODUCTION_ROUTES.home, component: ProductionTabs, inProduction: true };

const DOCUMENT_TITLE = {
  formatter(options, current) {
    const route = routeNamed(current?.name);
    return [route?.title ?? route?.tab?.label, 'Wingcall'].filter(Boolean).join(' · ');
  },
};

const withinProduction = ({ route, children }) => (
  <ProductionGate productionId={route.params.productionId}>{children}</ProductionGate>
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
              layout={inProduction ? withinProduction : undefined}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {isReady && OVERLAYS.map((Overlay, index) => <Overlay key={index} />)}
    </NavigatorContext>
  );
}

import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import { PRODUCTION_ROUTES } from '../constants/routes/productions.js';
import { isInTabs, routeNamed, STACK_ROUTES, TAB_ROUTES } from './routeTable.js';

const IN_PRODUCTION = 'p/:productionId';

const pathsOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, inProduction }) => [
      name,
      inProduction ? `${IN_PRODUCTION}/${path}` : path,
    ])
  );

export const LINKS = {
  initialRouteName: PRODUCTION_ROUTES.list,
  screens: {
    ...pathsOf(STACK_ROUTES),
    [PRODUCTION_ROUTES.home]: { path: IN_PRODUCTION, screens: pathsOf(TAB_ROUTES) },
  },
};

/** Moves between screens by name alone, wherever each sits in the stack and tabs. */
export function createNavigator() {
  const container = createNavigationContainerRef();
  const currentRoute = () => (container.isReady() ? container.getCurrentRoute() : undefined);

  function open(name, { productionId, ...params } = {}, { replace = false } = {}) {
    const route = routeNamed(name);
    const isHome = !route || isInTabs(route);
    const target = isHome ? PRODUCTION_ROUTES.home : name;
    const own = isHome ? route && { screen: name, params } : params;
    const given = isHome || route.inProduction ? { productionId, ...own } : own;
    const returns = isHome || name === PRODUCTION_ROUTES.list || route.isUnique;
    container.dispatch(
      replace
        ? StackActions.replace(target, given)
        : CommonActions.navigate(target, given, { pop: returns })
    );
  }

  return {
    container,
    currentRoute,
    open,

    /** Opens an app path, such as a notification's link. */
    openPath(path) {
      const state = getStateFromPath(path, LINKS);
      if (!state) return;
      const { name, params } = findFocusedRoute(state);
      open(name, { productionId: state.routes.at(-1).params?.productionId, ...params });
    },

    back() {
      const { routes } = container.getRootState();
      const route = routeNamed(currentRoute().name);
      const cameByLink = routes.length <= 2 && route?.parent;
      if (cameByLink || route?.keepsTabs)
        open(route.parent, { productionId: routes.at(-1).params?.productionId });
      else container.goBack();
    },
  };
}

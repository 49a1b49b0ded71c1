import { use, useMemo } from 'react';
import { NavigatorContext } from '../contexts/NavigatorContext.js';
import { ProductionContext } from '../contexts/ProductionContext.js';

/** `open(routeName, params, { replace })` reaches any screen, in this production unless told another. */
export function useNavigator() {
  const navigator = use(NavigatorContext);
  const productionId = use(ProductionContext);
  return useMemo(
    () => ({
      ...navigator,
      open: (name, params, options) => navigator.open(name, { productionId, ...params }, options),
    }),
    [navigator, productionId]
  );
}

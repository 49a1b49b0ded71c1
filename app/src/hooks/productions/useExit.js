import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useNavigator } from '../useNavigator.js';
import { useProductionId } from '../useProduction.js';
import { useActions, useServices } from '../useStore.js';

/** `exit(path)` sends a DELETE that ends one's place in the production, and returns to the list. */
export function useExit() {
  const navigator = useNavigator();
  const productionId = useProductionId();
  const { api } = useServices();
  const { refresh } = useActions('directory');
  return async (path = '') => {
    await api.delete(`/productions/${productionId}${path}`);
    navigator.open(PRODUCTION_ROUTES.list);
    await refresh();
  };
}

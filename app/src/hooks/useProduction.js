import { isAdmin, isEditor } from '@wingcall/rules/roles.js';
import { EMPTY_REPLICA } from '@wingcall/rules/sync/replica.js';
import { use, useMemo } from 'react';
import { ProductionContext } from '../contexts/ProductionContext.js';
import { createEditor } from '../stores/sync/createEditor.js';
import { NO_ROWS, rowsBy, sortedRows } from '../utils/tableViews.js';
import { useServices, useStore, useStores } from './useStore.js';

export const useProductionId = () => use(ProductionContext);
const useUserId = () => useStore('auth', (state) => state.user?.id);

/** Selects from `{ tables, vacated }`: confirmed rows with unsent edits on top. */
export function useView(selector) {
  const productionId = useProductionId();
  return useStore('views', (views) => selector(views[productionId] ?? EMPTY_REPLICA));
}

/** A Map of rows by id. */
export const useTable = (kind) => useView(({ tables }) => tables[kind]);
export const useRow = (kind, id) => useView(({ tables }) => tables[kind].get(id));
export const useRows = (kind) => sortedRows(useTable(kind));
export const useRowsBy = (kind, field) => rowsBy(useTable(kind), field);
export const useRowsWhere = (kind, field, value) => useRowsBy(kind, field).get(value) ?? NO_ROWS;

export const useProduction = () => useRow('productions', useProductionId());
export const useDepartments = () => useProduction().departments;

/** The signed-in person's membership, which is what every policy in `rules/` takes. */
export const useViewer = () => useRow('members', useUserId());

/** What to offer this person. An archived production is read-only for everyone. */
export function useAbilities() {
  const viewer = useViewer();
  const canWrite = !useProduction().archived;
  return {
    canWrite,
    canEdit: canWrite && isEditor(viewer),
    canAdminister: canWrite && isAdmin(viewer),
  };
}

/** `{ create, update, move, remove }`, through the outbox. */
export function useEditor() {
  const services = useServices();
  const stores = useStores();
  const productionId = useProductionId();
  const userId = useUserId();
  return useMemo(
    () => createEditor({ services, stores, productionId, userId }),
    [services, stores, productionId, userId]
  );
}

/** Online-only calls beneath the production's path. A write resolves once its result shows. */
export function useProductionApi() {
  const { api } = useServices();
  const { replicas } = useStores();
  const productionId = useProductionId();

  return useMemo(() => {
    const call = (method) => async (path, body, options) => {
      const { data, cursor } = await api.request(method, `/productions/${productionId}${path}`, {
        body,
        ...options,
      });
      if (cursor) await replicas.getState().reach(productionId, cursor);
      return data;
    };
    const get = (path, options) => call('GET')(path, undefined, options);
    return {
      get,
      post: call('POST'),
      patch: call('PATCH'),
      put: call('PUT'),
      delete: call('DELETE'),
    };
  }, [api, replicas, productionId]);
}

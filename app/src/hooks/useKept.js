import { use, useCallback } from 'react';
import { ProductionContext } from '../contexts/ProductionContext.js';
import { useActions, useStore } from './useStore.js';

function useKept(storeName, key, fallback) {
  const value = useStore(storeName, (state) => state.values[key]);
  const { keep, forget } = useActions(storeName);
  const setValue = useCallback(
    (next) => (next === undefined ? forget(key) : keep(key, next)),
    [key, keep, forget]
  );
  return [value ?? fallback, setValue];
}

/** Keys begin with the production's id, so that leaving it clears its drafts. */
export const useDraftKey = (name) => `${use(ProductionContext) ?? 'account'}:${name}`;

/** Like `useState`, kept on this device for anyone who uses it. Setting undefined forgets it. */
export const usePreference = (key, fallback) => useKept('preferences', key, fallback);

/** Like `useState`, kept for this person and production until they leave or sign out. */
export const useDraft = (name, fallback) => useKept('drafts', useDraftKey(name), fallback);

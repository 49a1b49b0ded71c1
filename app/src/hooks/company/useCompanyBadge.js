import { useStore } from '../useStore.js';
import { useNewsReader } from './useNews.js';

/** How many things wait for this person, in every production: a call elsewhere matters as much. */
export function useCompanyBadge() {
  const newsIn = useNewsReader();
  return useStore('views', (views) =>
    Object.keys(views).reduce((sum, id) => sum + newsIn(views, id).waiting, 0)
  );
}

import { useRequest } from '../useRequest.js';
import { useServices, useStore } from '../useStore.js';

/** The `invitations` that await this person, fetched again whenever their productions are. */
export function useInvitations() {
  const { api } = useServices();
  const productions = useStore('directory', (state) => state.productions);
  const { data = [], failure } = useRequest(() => api.get('/invitations'), productions);
  return { invitations: data.filter(({ isDeclined }) => !isDeclined), failure };
}

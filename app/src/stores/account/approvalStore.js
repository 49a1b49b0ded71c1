import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';

/** Other devices' recent requests to sign in as this person, by id. */
export const createApprovalStore = ({ services: { api, socket } }) =>
  createStore((set, get) => {
    /** A decision is final, so a list that was overtaken by a frame cannot undo one. */
    function learn(approval) {
      const { byId } = get();
      if (!byId[approval.id] || approval.status !== 'pending')
        set({ byId: { ...byId, [approval.id]: approval } });
    }

    return {
      byId: {},

      start() {
        const catchUp = () =>
          get()
            .refresh()
            .catch(() => {});
        catchUp();
        return together(
          socket.on('open', catchUp),
          socket.on('approval', ({ approval }) => learn(approval))
        );
      },

      async refresh() {
        const approvals = await api.get('/auth/approvals');
        approvals.forEach(learn);
        return approvals;
      },

      async decide(id, decision) {
        try {
          learn(await api.post(`/auth/approvals/${id}/decision`, decision));
        } catch (refusal) {
          if (!refusal.isTemporary) await get().refresh();
          throw refusal;
        }
      },
    };
  });

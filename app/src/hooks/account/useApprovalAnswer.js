import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../useStore.js';

const POLL_EVERY_MS = 700;

/** Polls a sign-in request until it ends. Gives `{ status, isUnreachable }`. */
export function useApprovalAnswer({ id, secret }, onSession) {
  const { api } = useServices();
  const [answer, setAnswer] = useState({ status: 'pending' });
  const takeSession = useEffectEvent(onSession);

  useEffect(() => {
    const headers = { Authorization: `Bearer ${secret}` };
    const afterRefusal = ({ isTemporary }) =>
      isTemporary ? { status: 'pending', isUnreachable: true } : { status: 'expired' };
    let isWanted = true;
    let timer;

    async function poll() {
      const polled = await api.get(`/auth/approvals/${id}`, { headers }).catch(afterRefusal);
      if (!isWanted) return;
      if (polled.token) takeSession(polled);
      else setAnswer(polled);
      if (polled.status === 'pending') timer = setTimeout(poll, POLL_EVERY_MS);
    }
    poll();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [api, id, secret]);

  return answer;
}

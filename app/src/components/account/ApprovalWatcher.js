import { approvalStatus } from '@wingcall/rules/account/approvals.js';
import { useEffect, useRef } from 'react';
import { ACCOUNT_ROUTES } from '../../constants/routes/account.js';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useFeedback, useServices, useStore } from '../../hooks/useStore.js';

const oldestFirst = (a, b) => a.requestedAt.localeCompare(b.requestedAt);

/** Opens each new sign-in request once, but never over a show or an open sheet. */
export default function ApprovalWatcher() {
  const navigator = useNavigator();
  const { clock } = useServices();
  const { say } = useFeedback();
  const byId = useStore('approvals', (state) => state.byId);
  const isPerforming = useStore('feedback', (state) => state.isPerforming);
  const isInSheet = useStore('feedback', (state) => state.hosts.length > 0);
  const lastOpenedId = useRef(null);

  useEffect(() => {
    const newest = Object.values(byId).sort(oldestFirst).at(-1);
    if (!newest || newest.id === lastOpenedId.current || isPerforming) return;
    if (approvalStatus(newest, clock.now()) !== 'pending') return;
    // After a reload the show is the current screen before it has drawn.
    if (navigator.currentRoute()?.name === SHOW_ROUTES.performance) return;
    if (isInSheet) {
      say('A new device is asking to sign in. Close this to answer it.', { tone: 'warning' });
      return;
    }
    lastOpenedId.current = newest.id;
    navigator.open(ACCOUNT_ROUTES.approve, { approvalId: newest.id });
  }, [byId, isPerforming, isInSheet, navigator, clock, say]);

  return null;
}

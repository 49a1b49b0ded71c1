import { useEffect } from 'react';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useFeedback, useStore } from '../../hooks/useStore.js';

/** Opens a tapped notification's item. One tapped during a show is offered afterwards. */
export default function TapOpener() {
  const navigator = useNavigator();
  const { say } = useFeedback();
  const { tap, forgetTap } = useStore('push');
  const isPerforming = useStore('feedback', (state) => state.isPerforming);

  useEffect(() => {
    if (!tap || isPerforming) return;
    forgetTap();
    const open = () => navigator.openPath(tap.link);
    if (tap.cameDuringShow) say(tap.title, { action: { label: 'Open', run: open } });
    else open();
  }, [tap, isPerforming, forgetTap, navigator, say]);

  return null;
}

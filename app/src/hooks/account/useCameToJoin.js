import { useEffect, useState } from 'react';
import { useServices } from '../useStore.js';

const WAY_IN = /\/(join|invitation)\//;

/** Whether an invite link opened the app, and waits for the person to sign in. */
export function useCameToJoin() {
  const { links } = useServices();
  const [link, setLink] = useState(null);
  useEffect(() => void links.waiting().then(setLink), [links]);
  return WAY_IN.test(link ?? '');
}

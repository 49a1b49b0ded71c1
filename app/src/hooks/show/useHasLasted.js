import { useEffect, useState } from 'react';

/** Whether something has been true for this long without a break. */
export function useHasLasted(isTrue, durationMs) {
  const [hasLasted, setHasLasted] = useState(false);
  if (hasLasted && !isTrue) setHasLasted(false);
  useEffect(() => {
    if (!isTrue) return undefined;
    const timer = setTimeout(setHasLasted, durationMs, true);
    return () => clearTimeout(timer);
  }, [isTrue, durationMs]);
  return isTrue && hasLasted;
}

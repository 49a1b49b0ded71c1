import { useState } from 'react';
import { useMediaAddress } from '../files/useMediaAddress.js';
import { useIsOffline } from '../useStore.js';

/** A photo's `address`, unless it `hasFailed`. It is tried again when the connection returns. */
export function usePhotoSource(fileId, options) {
  const address = useMediaAddress(fileId, options);
  const isOffline = useIsOffline();
  const [failedAttempt, setFailedAttempt] = useState(null);
  const attempt = `${address} ${isOffline}`;
  if (failedAttempt && failedAttempt !== attempt) setFailedAttempt(null);

  const hasFailed = address ? failedAttempt === attempt : isOffline;
  return {
    address: hasFailed ? null : address,
    hasFailed,
    onError: () => setFailedAttempt(attempt),
  };
}

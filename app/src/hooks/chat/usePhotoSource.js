import { useState } from 'react';
import { useMediaAddress } from '../files/useMediaAddress.js';
import { useIsOffline } from '../useStore.js';

/** A photo's `address`, unless it `hasFailed`. A returning connection does a `retry` by itself. */
export function usePhotoSource(fileId, options) {
  const { data: address, failure, reload } = useMediaAddress(fileId, options);
  const isOffline = useIsOffline();
  const [failedAttempt, setFailedAttempt] = useState(null);
  const attempt = `${address} ${isOffline}`;
  if (failedAttempt && failedAttempt !== attempt) setFailedAttempt(null);

  const hasFailed = address ? failedAttempt === attempt : isOffline || Boolean(failure);
  return {
    address: hasFailed ? null : address,
    hasFailed,
    onError: () => setFailedAttempt(attempt),
    retry() {
      setFailedAttempt(null);
      reload();
    },
  };
}

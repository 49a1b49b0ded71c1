import { createContext, use, useEffect, useState } from 'react';
import { createAppStores, createSignedInStores } from '../stores/createStores.js';

export const ServicesContext = createContext(null);
export const StoresContext = createContext(null);

/** Shows its children once the stores have read the device, and stops the stores on leaving. */
function RunningStores({ create, children }) {
  const [assembly] = useState(create);
  const [status, setStatus] = useState({ isReady: false });

  useEffect(() => {
    let stop = null;
    let isWanted = true;
    function start() {
      if (!isWanted) return;
      stop = assembly.start();
      setStatus({ isReady: true });
    }
    assembly
      .load()
      .then(start)
      .catch((failure) => setStatus({ failure }));
    return () => {
      isWanted = false;
      stop?.();
    };
  }, [assembly]);

  if (status.failure) throw status.failure;
  return status.isReady ? <StoresContext value={assembly.stores}>{children}</StoresContext> : null;
}

export function AppStoresProvider({ children }) {
  const services = use(ServicesContext);
  return <RunningStores create={() => createAppStores(services)}>{children}</RunningStores>;
}

export function SignedInStoresProvider({ userId, children }) {
  const services = use(ServicesContext);
  const stores = use(StoresContext);
  return (
    <RunningStores key={userId} create={() => createSignedInStores(services, stores, userId)}>
      {children}
    </RunningStores>
  );
}

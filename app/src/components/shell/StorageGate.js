import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useStore.js';
import { Button, EmptyState, Screen } from '../kit/index.js';

/** Runs the app only while it owns the device's storage, which two browser tabs cannot share. */
export default function StorageGate({ children }) {
  const { storageLock } = useServices();
  const [isOwner, setIsOwner] = useState(null);

  useEffect(() => void storageLock.claim(setIsOwner), [storageLock]);

  if (isOwner) return children;
  if (isOwner === null) return null;
  return (
    <Screen>
      <EmptyState
        icon={AppWindow}
        title="Wingcall is open in another tab"
        message="It runs in one tab at a time, so that no edit is lost between them."
      >
        <Button title="Use here" onPress={() => storageLock.claim(setIsOwner, { steal: true })} />
      </EmptyState>
    </Screen>
  );
}

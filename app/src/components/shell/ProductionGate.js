import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useEffect } from 'react';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { ProductionContext } from '../../contexts/ProductionContext.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { Button, EmptyState, Screen, Skeleton } from '../kit/index.js';

/** Shows a production's screens once its rows are on the device. */
export default function ProductionGate({ productionId, children }) {
  const navigator = useNavigator();
  const { open, pull } = useActions('replicas');
  const isReady = useStore('views', (views) => Boolean(views[productionId]?.cursor));
  const failure = useStore('replicas', (state) => state.failures[productionId]);

  useEffect(() => void open(productionId), [open, productionId]);

  if (isReady)
    return (
      <ProductionContext key={productionId} value={productionId}>
        {children}
      </ProductionContext>
    );
  const leave = (
    <Button
      kind="secondary"
      title="Your productions"
      onPress={() => navigator.open(PRODUCTION_ROUTES.list)}
    />
  );
  return (
    <Screen>
      {!failure && <Skeleton rows={6} />}
      {failure?.code === 'not_found' && (
        <EmptyState
          icon={DoorClosed}
          title="You are not in this production"
          message="Ask its stage manager for an invite code."
        >
          {leave}
        </EmptyState>
      )}
      {failure && failure.code !== 'not_found' && (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Not on this device yet"
          message={failure.message}
        >
          <Button title="Retry" onPress={() => pull(productionId)} />
          {leave}
        </EmptyState>
      )}
    </Screen>
  );
}

import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { SPACE } from '../../constants/tokens.js';
import { ProductionContext } from '../../contexts/ProductionContext.js';
import { useHasLasted } from '../../hooks/show/useHasLasted.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { Banner, Button, EmptyState, Screen, Skeleton } from '../kit/index.js';

const SLOW_MS = 1_500;

/** Shows a production's screens once its rows are on the device. */
export default function ProductionGate({ productionId, children }) {
  const navigator = useNavigator();
  const { open, pull } = useActions('replicas');
  const isReady = useStore('views', (views) => Boolean(views[productionId]?.cursor));
  const failure = useStore('replicas', (state) => state.failures[productionId]);
  const isSlow = useHasLasted(!isReady, SLOW_MS);

  useEffect(() => void open(productionId), [open, productionId]);

  if (isReady)
    return (
      <ProductionContext key={productionId} value={productionId}>
        {children}
      </ProductionContext>
    );
  const handleLeave = () => navigator.open(PRODUCTION_ROUTES.list);
  const leave = <Button kind="secondary" title="Your productions" onPress={handleLeave} />;
  return (
    <Screen>
      {!failure && isSlow && (
        <Banner
          icon={CloudDownload}
          tone="accent"
          title="Still loading"
          message="Next time it opens at once, even offline."
          action={{ label: 'Go back', run: handleLeave }}
          style={styles.slow}
        />
      )}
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

const styles = StyleSheet.create({ slow: { margin: SPACE.md, marginBottom: 0 } });

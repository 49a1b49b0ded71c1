import CloudOff from 'lucide-react-native/icons/cloud-off';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import Skeleton from './Skeleton.js';

/** The loading and failed states of a `useRequest`, then `children(data)`. */
export default function Loaded({ request: { data, failure, reload }, children }) {
  if (data !== undefined) return children(data);
  if (!failure) return <Skeleton />;
  return (
    <EmptyState icon={CloudOff} tone="warning" title="This did not load" message={failure.message}>
      <Button title="Retry" onPress={reload} />
    </EmptyState>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import { useNavigator } from '../../hooks/useNavigator.js';
import { Button, EmptyState, Screen } from '../kit/index.js';

/** For a link to something that was deleted, or that this person may not see. */
export default function MissingScreen({ noun }) {
  const navigator = useNavigator();
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={`This ${noun} is not here`}
        message="It was deleted, or it is not shared with you."
      >
        <Button title="Go back" onPress={navigator.back} />
      </EmptyState>
    </Screen>
  );
}

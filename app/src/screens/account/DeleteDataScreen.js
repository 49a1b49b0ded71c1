import DeletionPending from '../../components/account/DeletionPending.js';
import DeletionRequest from '../../components/account/DeletionRequest.js';
import { Header, Screen } from '../../components/kit/index.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useUser } from '../../hooks/useStore.js';

/** Asks for the person's data to be deleted, or shows when it will be. */
export default function DeleteDataScreen() {
  const navigator = useNavigator();
  const { email, deletionRequestedAt } = useUser();
  return (
    <Screen>
      <Header title="Delete my data" subtitle={email} onBack={navigator.back} />
      {deletionRequestedAt ? <DeletionPending /> : <DeletionRequest />}
    </Screen>
  );
}

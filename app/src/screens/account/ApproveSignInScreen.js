import ApprovalOutcome from '../../components/account/ApprovalOutcome.js';
import ApprovalRequest from '../../components/account/ApprovalRequest.js';
import { Header, Loaded, Screen } from '../../components/kit/index.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useStore, useUser } from '../../hooks/useStore.js';

/** Lets a new device in, or turns it away. */
export default function ApproveSignInScreen({ route }) {
  const { approvalId } = route.params;
  const navigator = useNavigator();
  const { email } = useUser();
  const { byId, refresh } = useStore('approvals');
  const recent = useRequest(refresh, approvalId);

  return (
    <Screen>
      <Header title="Approve sign-in" subtitle={email} onBack={navigator.back} />
      {byId[approvalId] ? (
        <ApprovalRequest key={approvalId} approval={byId[approvalId]} />
      ) : (
        <Loaded request={recent}>{() => <ApprovalOutcome status="expired" />}</Loaded>
      )}
    </Screen>
  );
}

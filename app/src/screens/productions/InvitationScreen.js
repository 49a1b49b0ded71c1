import MailX from 'lucide-react-native/icons/mail-x';
import { Button, EmptyState, Header, Loaded, Screen } from '../../components/kit/index.js';
import InvitationForm from '../../components/productions/InvitationForm.js';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useServices, useUser } from '../../hooks/useStore.js';

/** Where the link in an invitation leads. It opens only for the address that was invited. */
export default function InvitationScreen({ route }) {
  const { invitationId } = route.params;
  const navigator = useNavigator();
  const { api } = useServices();
  const { email } = useUser();
  const request = useRequest(() => api.get('/invitations'), invitationId);
  const invitation = request.data?.find(({ id }) => id === invitationId);

  if (invitation) return <InvitationForm invitation={invitation} />;
  return (
    <Screen>
      <Header title="Invitation" onBack={navigator.back} />
      <Loaded request={request}>
        {() => (
          <EmptyState
            icon={MailX}
            title="This invitation is not open"
            message={`It was used or withdrawn, or was sent to another address. You are signed in as ${email}.`}
          >
            <Button
              title="Your productions"
              onPress={() => navigator.open(PRODUCTION_ROUTES.list)}
            />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}

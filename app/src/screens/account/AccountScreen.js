import LogOut from 'lucide-react-native/icons/log-out';
import { Avatar, Button, Header, Row, Screen, Scroll } from '../../components/kit/index.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { useUser } from '../../hooks/useStore.js';

/** The signed-in person. */
export default function AccountScreen() {
  const navigator = useNavigator();
  const user = useUser();
  const [signOut, isSigningOut] = useSignOut();
  return (
    <Screen>
      <Header title="Account" onBack={navigator.back} />
      <Scroll>
        <Row
          leading={<Avatar name={user.displayName} />}
          title={user.displayName || 'No name yet'}
          subtitle={user.email}
        />
        <Button
          kind="secondary"
          icon={LogOut}
          title="Sign out"
          isBusy={isSigningOut}
          onPress={signOut}
        />
      </Scroll>
    </Screen>
  );
}

import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import PermissionBanner from '../../components/account/PermissionBanner.js';
import ProfileCard from '../../components/account/ProfileCard.js';
import {
  Banner,
  Header,
  HeaderButton,
  Row,
  Screen,
  Scroll,
  SectionLabel,
  Text,
  Toggle,
} from '../../components/kit/index.js';
import { ACCOUNT_ROUTES } from '../../constants/routes/account.js';
import { CHAT_ROUTES } from '../../constants/routes/chat.js';
import { useLegalLinks } from '../../hooks/account/useLegalLinks.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { useServices, useStore, useUser } from '../../hooks/useStore.js';
import { deletionDay } from '../../utils/accountWording.js';

/** The signed-in person, their settings and their data. */
export default function AccountScreen() {
  const navigator = useNavigator();
  const { appVersion } = useServices();
  const user = useUser();
  const haptics = useStore('haptics');
  const [signOut, isSigningOut] = useSignOut();
  const { privacy, terms } = useLegalLinks();

  const handleDeletion = () => navigator.open(ACCOUNT_ROUTES.deletion);

  return (
    <Screen>
      <Header title="Account" onBack={navigator.back}>
        <HeaderButton
          kind="secondary"
          icon={LogOut}
          title="Sign out"
          isBusy={isSigningOut}
          onPress={signOut}
        />
      </Header>
      <Scroll gap="sm">
        {user.deletionRequestedAt && (
          <Banner
            tone="danger"
            title="Your data will be deleted"
            message={`On ${deletionDay(user)}`}
            action={{ label: 'Review', run: handleDeletion }}
          />
        )}
        <ProfileCard />
        <PermissionBanner />

        <SectionLabel title="Settings" />
        <Row
          icon={MonitorSmartphone}
          tone="sound"
          title="Devices"
          subtitle="Where you are signed in"
          onPress={() => navigator.open(ACCOUNT_ROUTES.devices)}
        />
        <Row
          icon={Bell}
          tone="light"
          title="Notifications"
          subtitle="What comes by push and email"
          onPress={() => navigator.open(ACCOUNT_ROUTES.notifications)}
        />
        <Row
          icon={Ban}
          tone="blocking"
          title="Blocked people"
          subtitle="Whose messages you do not see"
          onPress={() => navigator.open(CHAT_ROUTES.blocked)}
        />
        <Row
          icon={Vibrate}
          tone="preset"
          title="Haptics"
          subtitle="Vibrate on taps and standbys"
          trailing={
            <Toggle hideLabel label="Haptics" value={haptics.isOn} onChange={haptics.turn} />
          }
        />

        <SectionLabel title="Privacy" />
        <Row icon={Shield} tone="accent" {...privacy} />
        <Row icon={ScrollText} tone="accent" {...terms} />
        <Row icon={Trash} tone="danger" title="Delete my data" onPress={handleDeletion} />
        <Text variant="small" tone="muted" centred>
          Wingcall {appVersion}
        </Text>
      </Scroll>
    </Screen>
  );
}

import { MINUTE_MS } from '@wingcall/rules/time.js';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DEVICE_ICONS } from '../../components/account/deviceIcons.js';
import DeviceSheet from '../../components/account/DeviceSheet.js';
import {
  Chip,
  Header,
  Loaded,
  Row,
  Screen,
  Scroll,
  SectionLabel,
  Text,
} from '../../components/kit/index.js';
import { SPACE } from '../../constants/tokens.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useNow } from '../../hooks/useNow.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useServices } from '../../hooks/useStore.js';
import { lastSeen } from '../../utils/accountWording.js';

/** Everywhere that the person is signed in. */
export default function DevicesScreen() {
  const navigator = useNavigator();
  const { api } = useServices();
  const now = useNow(MINUTE_MS);
  const request = useRequest(() => api.get('/devices'), Math.floor(now / MINUTE_MS));
  const [opened, setOpened] = useState(null);

  const renderDevice = (device) => (
    <Row
      key={device.id}
      icon={DEVICE_ICONS[device.platform]}
      tone={device.current ? 'live' : 'sound'}
      title={device.name}
      subtitle={lastSeen(device, now)}
      onPress={() => setOpened(device)}
    >
      {!device.trusted && <Chip icon={ShieldOff} title="Not trusted" style={styles.chip} />}
    </Row>
  );

  return (
    <Screen>
      <Header title="Devices" onBack={navigator.back} />
      <Loaded request={request}>
        {(devices) => (
          <Scroll gap="sm">
            <SectionLabel title="This device" />
            {devices.filter(({ current }) => current).map(renderDevice)}
            <SectionLabel title="Other devices" detail={devices.length - 1} />
            {devices.filter(({ current }) => !current).map(renderDevice)}
            <Text variant="small" tone="muted">
              {devices.length > 1
                ? 'Lost one, or do not recognise it? Open it and revoke it.'
                : 'None yet. To add one, open Wingcall on it and choose “Approve from another device”.'}
            </Text>
          </Scroll>
        )}
      </Loaded>
      {opened && (
        <DeviceSheet device={opened} onChanged={request.reload} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: SPACE.xs } });

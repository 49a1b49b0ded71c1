import { formatDuration, secondsUntil } from '@wingcall/rules/time.js';
import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Network from 'lucide-react-native/icons/network';
import { HeroCard, Icon, IconDisc, Stack, Text } from '../kit/index.js';
import { DEVICE_ICONS } from './deviceIcons.js';

function Fact({ icon, value, source }) {
  return (
    <Stack row gap="gap">
      <Icon icon={icon} tone="accent" size={18} />
      <Text grow variant="small" tone="soft">
        <Text bold>{value}</Text> · {source}
      </Text>
    </Stack>
  );
}

/** Which device is asking, from where and when. */
export default function ApprovalFacts({ approval, now }) {
  const { newDeviceName, platform, networkAddress, place, requestedAt, expiresAt } = approval;
  return (
    <HeroCard>
      <Stack gap="gap">
        <Stack row gap="gap">
          <IconDisc icon={DEVICE_ICONS[platform]} size={52} />
          <Stack grow gap="none">
            <Text variant="heading" numberOfLines={3}>
              {newDeviceName}
            </Text>
            <Text role="timer" variant="small" tone="title">
              Expires in {formatDuration(secondsUntil(Date.parse(expiresAt), now))}
            </Text>
          </Stack>
        </Stack>
        <Stack>
          <Fact
            icon={Clock}
            value={dayjs(requestedAt).format('D MMM, HH:mm')}
            source="when it asked"
          />
          {place && <Fact icon={MapPin} value={place} source="reported by the device" />}
          <Fact icon={Network} value={networkAddress} source="its network address" />
        </Stack>
      </Stack>
    </HeroCard>
  );
}

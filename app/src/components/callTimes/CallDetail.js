import { callHours, movedLabel } from '@wingcall/rules/company/callWording.js';
import { formatDay, nearDayName } from '@wingcall/rules/company/dayWording.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { dateInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { useIsUnsent } from '../../hooks/company/useUnsent.js';
import { useNow } from '../../hooks/useNow.js';
import { useAbilities, useProduction, useTable, useViewer } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Banner, Card, Chip, HeroCard, Icon, Page, Spread, Stack, Text } from '../kit/index.js';
import CallActions from './CallActions.js';
import { callAudience } from './callAudience.js';
import CallRoll from './CallRoll.js';
import ConfirmButton from './ConfirmButton.js';
import OverlapBanner from './OverlapBanner.js';

function Fact({ icon, text, was }) {
  if (!text) return null;
  return (
    <Stack row gap="gap" style={styles.fact}>
      <Icon icon={icon} tone="muted" />
      <Stack grow gap="none">
        <Text selectable>{text}</Text>
        {Boolean(was) && <Text variant="small" tone="warning">{`Was ${was}`}</Text>}
      </Stack>
    </Stack>
  );
}

/** Everything about one call, with Confirm for those called and the roll for those who schedule. */
export default function CallDetail({ call, onForm, onDeleted }) {
  const viewer = useViewer();
  const { timeZone, departments } = useProduction();
  const members = useTable('members');
  const { canEdit } = useAbilities();
  const now = useNow(MINUTE_MS);
  const isUnsent = useIsUnsent(({ rowId, body }) => rowId === call.id && !body?.confirmVersion);

  const [date, today] = [dateInZone(call.at, timeZone), dateInZone(now, timeZone)];
  const flag = call.isCancelled ? 'Cancelled' : movedLabel(call, timeZone);
  const aside = dotted(
    zoneNameIfForeign(call.at, timeZone),
    call.endsAt && dateInZone(call.endsAt, timeZone) !== date && 'Ends after midnight'
  );

  return (
    <Page footer={canEdit && <CallActions call={call} onForm={onForm} onDeleted={onDeleted} />}>
      {isUnsent && (
        <Banner
          icon={CloudOff}
          title="Not sent yet"
          message="Those called are told when this device reconnects."
        />
      )}
      <HeroCard>
        <Spread>
          <Text variant="label" tone="soft">
            {dotted(nearDayName(date, today), formatDay(date, today))}
          </Text>
          {Boolean(flag) && <Chip title={flag} tone={call.isCancelled ? 'danger' : 'warning'} />}
        </Spread>
        <Spread>
          <Text variant="title" style={call.isCancelled && styles.struck}>
            {callHours(call, timeZone)}
          </Text>
          <ConfirmButton compact call={call} now={now} />
        </Spread>
        {Boolean(aside) && (
          <Text variant="small" tone="soft">
            {aside}
          </Text>
        )}
        <Text role="heading" aria-level={2} variant="heading">
          {call.title}
        </Text>
      </HeroCard>
      <Card>
        <Stack gap="gap">
          <Fact icon={MapPin} text={call.place} was={call.previous.place} />
          <Fact icon={Users} text={callAudience(call, departments, members)} />
          <Fact icon={StickyNote} text={call.note} />
        </Stack>
      </Card>
      <OverlapBanner call={call} />
      {isEditor(viewer) && !call.isCancelled && <CallRoll call={call} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  fact: { alignItems: 'flex-start' },
});

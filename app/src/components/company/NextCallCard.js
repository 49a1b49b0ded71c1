import { hasConfirmed } from '@wingcall/rules/company/calls.js';
import { callStart, movedLabel } from '@wingcall/rules/company/callWording.js';
import { zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { StyleSheet } from 'react-native';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useProduction, useViewer } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import ConfirmButton from '../callTimes/ConfirmButton.js';
import { Chip, HeroCard, Spread, Stack, Text, Touch } from '../kit/index.js';

/** The answer to "when am I called?". `call` is undefined when nothing lies ahead. */
export default function NextCallCard({ call, now }) {
  const navigator = useNavigator();
  const { timeZone } = useProduction();
  const viewer = useViewer();
  const { canEdit, canWrite } = useAbilities();
  const isCramped = useIsCramped();
  const label = (
    <Text variant="label" tone="soft">
      Your next call
    </Text>
  );

  if (!call)
    return (
      <HeroCard>
        {label}
        <Text variant="title">You are not called</Text>
        <Text variant="small" tone="soft">
          {canEdit
            ? 'Schedule rehearsals and performances in Call times.'
            : 'A call shows here as soon as your stage manager sets it.'}
        </Text>
      </HeroCard>
    );

  const moved = !hasConfirmed(call, viewer) && movedLabel(call, timeZone);
  const zone = zoneNameIfForeign(call.at, timeZone);
  return (
    <HeroCard>
      <Touch
        onPress={() => navigator.open(COMPANY_ROUTES.call, { callId: call.id })}
        style={styles.when}
      >
        <Spread>
          {label}
          {Boolean(moved) && <Chip tone="warning" title={moved} />}
        </Spread>
        <Text variant="title">{callStart(call, timeZone, now)}</Text>
        {Boolean(zone) && (
          <Text variant="small" tone="soft">
            {zone}
          </Text>
        )}
      </Touch>
      <Stack row wrap style={canWrite && styles.foot}>
        <Text tone="soft" style={isCramped ? styles.wholeLine : styles.what}>
          {dotted(call.title, call.place)}
        </Text>
        <ConfirmButton compact call={call} now={now} />
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  when: { gap: SPACE.xs },
  foot: { minHeight: SIZE.target },
  wholeLine: { width: '100%' },
  what: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});

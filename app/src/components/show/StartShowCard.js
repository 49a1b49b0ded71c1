import { SESSION_KINDS } from '@wingcall/rules/show/resources.js';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import Repeat from 'lucide-react-native/icons/repeat';
import { SHOW_ROUTES } from '../../constants/routes/show.js';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useLiveSessions } from '../../hooks/show/useLivePlace.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useProductionId } from '../../hooks/useProduction.js';
import { useActions, useIsOffline } from '../../hooks/useStore.js';
import { outlineSummary } from '../../utils/wording.js';
import { HeroCard, Icon, IconDisc, Stack, Text, Touch } from '../kit/index.js';

/** The way into performance mode from a runsheet: start a show, or join the one that is running. */
export default function StartShowCard({ runsheetId }) {
  const styles = useStyles();
  const navigator = useNavigator();
  const productionId = useProductionId();
  const { begin } = useActions('runs');
  const { canEdit } = useAbilities();
  const isOffline = useIsOffline();
  const isCramped = useIsCramped();
  const summary = outlineSummary(useOutline(runsheetId));
  const live = useLiveSessions().find((session) => session.runsheetId === runsheetId);

  if (!live && !canEdit)
    return (
      <Text variant="small" tone="muted">
        {summary}
      </Text>
    );

  const handleEnter = (kind) =>
    navigator.open(SHOW_ROUTES.performance, {
      sessionId: live?.id ?? begin({ productionId, runsheetId, kind }),
    });
  const reach = isOffline ? 'once you are online' : 'at once';
  const whileLive = canEdit ? `Edits here reach every screen ${reach}` : 'Tap to follow the caller';

  return (
    <HeroCard split style={[styles.card, isCramped && styles.stacked]}>
      <Touch onPress={() => handleEnter('performance')} style={styles.main}>
        <IconDisc icon={live ? Radio : Play} tone="onBright" style={styles.disc} />
        <Stack grow gap="none">
          <Text bold>{live ? `${SESSION_KINDS[live.kind]} running` : 'Start performance'}</Text>
          <Text variant="caption" tone="soft">
            {live ? whileLive : summary}
          </Text>
        </Stack>
      </Touch>
      {!live && (
        <Touch
          label="Start rehearsal"
          onPress={() => handleEnter('rehearsal')}
          style={[styles.rehearse, isCramped ? styles.beneath : styles.beside]}
        >
          <Icon icon={Repeat} tone="soft" size={18} />
          <Text variant="caption" tone="soft">
            Rehearse
          </Text>
        </Touch>
      )}
    </HeroCard>
  );
}

const useStyles = createStyles((palette) => ({
  card: { paddingVertical: 0 },
  stacked: { flexDirection: 'column' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.gap,
    paddingRight: SPACE.xs,
  },
  disc: { backgroundColor: palette.go },
  rehearse: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    borderColor: palette.border,
  },
  beside: { gap: 2, borderLeftWidth: 1 },
  beneath: { minHeight: SIZE.target, flexDirection: 'row', gap: SPACE.sm, borderTopWidth: 1 },
}));

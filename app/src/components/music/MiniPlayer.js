import { formatDuration } from '@wingcall/rules/time.js';
import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { FILE_ROUTES, MUSIC_ROUTES } from '../../constants/routes/files.js';
import { BAR_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useStore } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import { Icon, IconButton, Progress, Stack, Text, Touch } from '../kit/index.js';
import PlayButton from './PlayButton.js';

const MODES = { loop: 'looping', through: 'playing through' };

const wayOfPlaying = ({ stretch, mode }) =>
  stretch?.isOn
    ? `looping ${formatDuration(stretch.startSec)}–${formatDuration(stretch.endSec)}`
    : MODES[mode];

/** What is playing, kept in sight. Tapping it opens the whole player. */
export default function MiniPlayer() {
  const styles = useStyles();
  const navigator = useNavigator();
  const { isShort } = useLayout();
  const player = useStore('player', (state) => state);
  const { recording, productionId, isPlaying, isLoading, rate } = player;
  if (!recording) return null;

  function handleOpen() {
    const { track, file } = recording;
    if (track) navigator.open(MUSIC_ROUTES.number, { productionId, numberId: track.numberId });
    else navigator.open(FILE_ROUTES.preview, { productionId, fileId: file.id });
  }

  return (
    <View role="region" aria-label="Now playing" style={[styles.strip, isShort && styles.short]}>
      <Progress
        label="Played"
        value={player.positionSec / player.durationSec}
        style={styles.progress}
      />
      <Touch
        label={`Open the player for ${recording.title}`}
        onPress={handleOpen}
        style={styles.main}
      >
        <View style={styles.art}>
          <Icon icon={Music} tone="onAction" />
        </View>
        <Stack grow gap="none">
          <Text variant="small" bold numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {recording.title}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {dotted(
              recording.subtitle,
              wayOfPlaying(player),
              rate !== 1 && `${Math.round(rate * 100)}%`
            )}
          </Text>
        </Stack>
      </Touch>
      {!isPlaying && <IconButton bare icon={X} label="Close the player" onPress={player.stop} />}
      <PlayButton
        isPlaying={isPlaying}
        isLoading={isLoading}
        onPress={isPlaying ? player.pause : player.play}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    padding: 10,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
    overflow: 'hidden',
  },
  short: { marginVertical: 0, padding: 2 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0, height: 2 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: SPACE.xs },
  art: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.action,
  },
}));

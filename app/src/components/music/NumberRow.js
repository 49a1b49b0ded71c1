import { closestTrack } from '@wingcall/rules/music/tracks.js';
import { formatDuration } from '@wingcall/rules/time.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useIsReachable } from '../../hooks/files/useShareFile.js';
import { useDownload } from '../../hooks/music/useDownload.js';
import { useOpenTrack } from '../../hooks/music/usePlayback.js';
import { useRow, useRowsWhere } from '../../hooks/useProduction.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { countOf, dotted, NEEDS_CONNECTION } from '../../utils/wording.js';
import { Card, Chip, Icon, Stack, Text, Touch } from '../kit/index.js';
import PlayButton from './PlayButton.js';

/** A number in the running order, with `trailing` at its end. */
export default function NumberRow({ number, isSelected, onPress, trailing }) {
  const tracks = useRowsWhere('tracks', 'numberId', number.id);
  const openTrack = useOpenTrack();
  const isOpen = openTrack?.numberId === number.id;
  const track = isOpen ? openTrack : closestTrack(tracks, openTrack);
  const isReachable = useIsReachable(useRow('files', track?.fileId));
  const isPlaying = useStore('player', (state) => isOpen && state.isPlaying);
  const player = useActions('player');
  const { isUnderWay, heldBytes, wantedBytes } = useDownload(number.id);

  function handlePlay() {
    if (isPlaying) player.pause();
    else if (isOpen) player.play();
    else player.open(number.productionId, track.id);
  }

  return (
    <Card split tint={isSelected && 'accent'} style={styles.card}>
      <PlayButton
        of={number.title}
        isActive={isOpen}
        isPlaying={isPlaying}
        disabled={!track || !(isReachable || isOpen)}
        onPress={handlePlay}
      />
      <Touch onPress={onPress} style={[styles.main, !trailing && styles.alone]}>
        <Stack grow gap="none">
          <Text bold tone={isOpen ? 'title' : 'text'} numberOfLines={2}>
            {number.title}
          </Text>
          <Stack row wrap style={styles.details}>
            <Text variant="small" tone="muted">
              {track
                ? dotted(
                    formatDuration(track.durationSec),
                    isReachable ? countOf(tracks.length, 'track') : NEEDS_CONNECTION
                  )
                : 'No tracks yet'}
            </Text>
            {isUnderWay && (
              <Chip
                icon={CircleArrowDown}
                title={`${Math.floor((heldBytes / wantedBytes) * 100)}%`}
              />
            )}
            {!isUnderWay && wantedBytes > 0 && (
              <Chip icon={CircleCheck} tone="live" title="Downloaded" />
            )}
          </Stack>
        </Stack>
        {!trailing && <Icon icon={ChevronRight} tone="muted" />}
      </Touch>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingLeft: SPACE.gap },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.gap,
    paddingLeft: SPACE.gap,
  },
  alone: { paddingRight: SPACE.gap },
  details: { minHeight: 22, rowGap: 0 },
});

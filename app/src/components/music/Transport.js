import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTable } from '../../hooks/useProduction.js';
import { findNeighbour } from '../../utils/recordings.js';
import { Icon, IconButton, Stack, Text } from '../kit/index.js';
import PlayButton from './PlayButton.js';

const SKIP_SEC = 5;
const JUST_BEGUN_SEC = 3;

/** Play, with the skips on either side of it. */
export default function Transport({ playback: { id, isPlaying, isLoading, take } }) {
  const [numbers, tracks] = [useTable('numbers'), useTable('tracks')];
  const next = useMemo(() => findNeighbour({ numbers, tracks }, id, 1), [numbers, tracks, id]);

  function handleBack() {
    const { position, skip, seek } = take();
    if (position() > JUST_BEGUN_SEC || !skip(-1)) seek(0);
  }

  const renderSkip = (way, icon, seconds) => (
    <IconButton
      bare
      label={`${way} ${SKIP_SEC} seconds`}
      onPress={() => take().seek(take().position() + seconds)}
    >
      <Icon icon={icon} size={32} strokeWidth={1.5} />
      <Text variant="caption" bold maxFontSizeMultiplier={1} style={styles.seconds}>
        {SKIP_SEC}
      </Text>
    </IconButton>
  );

  return (
    <Stack row gap="none" style={styles.row}>
      <IconButton
        bare
        tone="text"
        icon={SkipBack}
        label="From the top, or the number before"
        onPress={handleBack}
      />
      {renderSkip('Back', RotateCcw, -SKIP_SEC)}
      <PlayButton
        isActive
        size={68}
        isPlaying={isPlaying}
        isLoading={isLoading}
        onPress={() => (isPlaying ? take().pause() : take().play())}
      />
      {renderSkip('Forward', RotateCw, SKIP_SEC)}
      <IconButton
        bare
        tone="text"
        icon={SkipForward}
        label="Next number"
        disabled={!next}
        onPress={() => take().skip(1)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', width: '100%', maxWidth: 340, alignSelf: 'center' },
  seconds: { position: 'absolute' },
});

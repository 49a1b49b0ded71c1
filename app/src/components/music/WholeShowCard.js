import { closestTrack } from '@wingcall/rules/music/tracks.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useOpenTrack } from '../../hooks/music/usePlayback.js';
import { useProductionId, useRows, useRowsBy, useTable } from '../../hooks/useProduction.js';
import { useActions, useIsOffline, useStore } from '../../hooks/useStore.js';
import { countOf, dotted, runningTime } from '../../utils/wording.js';
import { HeroCard, Stack, Text } from '../kit/index.js';
import DownloadSwitch from './DownloadSwitch.js';
import PlayButton from './PlayButton.js';

/** Plays or downloads every number. */
export default function WholeShowCard() {
  const styles = useStyles();
  const productionId = useProductionId();
  const numbers = useRows('numbers');
  const tracksOf = useRowsBy('tracks', 'numberId');
  const like = useOpenTrack();
  const player = useActions('player');
  const programme = useMemo(
    () => numbers.flatMap(({ id }) => closestTrack(tracksOf.get(id) ?? [], like) ?? []),
    [numbers, tracksOf, like]
  );
  const files = useTable('files');
  const isOffline = useIsOffline();
  const first = useStore('copies', ({ isWhole }) =>
    programme.find(({ fileId }) => !isOffline || isWhole(files.get(fileId)))
  );
  if (programme.length === 0) return null;
  const seconds = programme.reduce((total, track) => total + track.durationSec, 0);

  function handlePlay() {
    player.setMode('through');
    player.open(productionId, first.id, { fromTop: true });
  }

  return (
    <HeroCard style={styles.card}>
      <Stack row>
        <Stack grow gap="none">
          <Text variant="heading">The whole show</Text>
          <Text variant="small" tone="soft">
            {dotted(countOf(programme.length, 'number'), runningTime(seconds))}
          </Text>
        </Stack>
        <PlayButton isActive size={56} of="the whole show" disabled={!first} onPress={handlePlay} />
      </Stack>
      <View style={styles.rule} />
      <DownloadSwitch />
    </HeroCard>
  );
}

const useStyles = createStyles((palette) => ({
  card: { marginBottom: SPACE.gap, paddingBottom: SPACE.gap, gap: SPACE.sm },
  rule: { height: 1, marginTop: SPACE.xs, backgroundColor: palette.border },
}));

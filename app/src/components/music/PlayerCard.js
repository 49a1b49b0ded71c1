import { stretchFrom } from '@wingcall/rules/music/stretch.js';
import { TRACK_KINDS } from '@wingcall/rules/music/tracks.js';
import Brackets from 'lucide-react-native/icons/brackets';
import ListMusic from 'lucide-react-native/icons/list-music';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useIsReachable } from '../../hooks/files/useShareFile.js';
import { usePlayback } from '../../hooks/music/usePlayback.js';
import { useRow } from '../../hooks/useProduction.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { HeroCard, Stack, Text } from '../kit/index.js';
import PlayerSwitch from './PlayerSwitch.js';
import SeekBar from './SeekBar.js';
import SpeedControl from './SpeedControl.js';
import StretchEnds from './StretchEnds.js';
import Transport from './Transport.js';

/** The whole player, for the track or audio file with this `id`. */
export default function PlayerCard({ id }) {
  const track = useRow('tracks', id);
  const file = useRow('files', track?.fileId ?? id);
  const playback = usePlayback(id, file?.durationSec ?? 1);
  const isReachable = useIsReachable(file);
  const mode = useStore('player', (state) => state.mode);
  const { setMode } = useActions('player');
  const isStretchOn = Boolean(playback.stretch?.isOn);
  const detail = isReachable ? track?.label : NEEDS_CONNECTION;

  const switchFor = (own) => ({
    isOn: mode === own,
    onPress: () => setMode(mode === own ? 'once' : own),
  });

  function handleStretch() {
    const { stretch, durationSec, position, seek, setStretch } = playback.take();
    const ends = stretch ?? stretchFrom(position(), durationSec);
    setStretch({ ...ends, isOn: !isStretchOn });
    if (!isStretchOn && (position() < ends.startSec || position() > ends.endSec))
      seek(ends.startSec);
  }

  return (
    <HeroCard role="group" aria-label="Player" style={styles.card}>
      <Stack row>
        <Stack grow gap="none">
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {track ? TRACK_KINDS[track.kind] : 'Audio'}
          </Text>
          {Boolean(detail) && (
            <Text variant="small" tone={isReachable ? 'soft' : 'warning'} numberOfLines={2}>
              {detail}
            </Text>
          )}
        </Stack>
        <SpeedControl />
      </Stack>
      <SeekBar playback={playback} />
      <Transport playback={playback} />
      <Stack row style={styles.switches}>
        <PlayerSwitch icon={Repeat} title="Loop" {...switchFor('loop')} />
        <PlayerSwitch icon={Brackets} title="A–B" isOn={isStretchOn} onPress={handleStretch} />
        {track && <PlayerSwitch icon={ListMusic} title="Play through" {...switchFor('through')} />}
      </Stack>
      {isStretchOn && <StretchEnds playback={playback} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  switches: { marginTop: SPACE.sm, alignItems: 'stretch' },
});

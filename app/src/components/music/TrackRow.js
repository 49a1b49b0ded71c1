import { formatBytes } from '@wingcall/rules/files/media.js';
import { trackName } from '@wingcall/rules/music/tracks.js';
import { formatDuration } from '@wingcall/rules/time.js';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { TRACK_LOOKS } from '../../constants/mediaIcons.js';
import { useIsReachable } from '../../hooks/files/useShareFile.js';
import { useRow } from '../../hooks/useProduction.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { dotted, NEEDS_CONNECTION } from '../../utils/wording.js';
import RestrictionChip from '../files/RestrictionChip.js';
import { Icon, IconButton, Row } from '../kit/index.js';
import TrackActions from './TrackActions.js';

/** A track of a number. Tapping it plays it from wherever the number has got to. */
export default function TrackRow({ track, isSelected }) {
  const file = useRow('files', track.fileId);
  const isReachable = useIsReachable(file);
  const isOpen = useStore('player', ({ id }) => id === track.id);
  const player = useActions('player');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = trackName(track);
  if (!file) return null;

  return (
    <>
      <Row
        {...TRACK_LOOKS[track.kind]}
        title={name}
        subtitle={dotted(
          formatDuration(file.durationSec),
          isReachable ? formatBytes(file.sizeBytes) : NEEDS_CONNECTION
        )}
        isSelected={isSelected}
        trailing={isOpen && <Icon icon={AudioLines} tone="title" />}
        onPress={() => (isOpen ? player.play() : player.open(track.productionId, track.id))}
        actions={
          <IconButton
            bare
            icon={Ellipsis}
            label={`Options for ${name}`}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <RestrictionChip file={file} />
      </Row>
      {isMenuOpen && (
        <TrackActions track={track} file={file} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

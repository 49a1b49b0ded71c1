import { Scroll } from '../kit/index.js';
import PlayerCard from '../music/PlayerCard.js';

/** Audio from Files, in the same player as the tracks. */
export default function AudioPreview({ file }) {
  return (
    <Scroll>
      <PlayerCard id={file.id} />
    </Scroll>
  );
}

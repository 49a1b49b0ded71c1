import { FLAG_NAMES } from '@wingcall/rules/cues/cueNumbers.js';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Chip } from '../kit/index.js';
import LivePlaceChip from '../show/LivePlaceChip.js';

/** The chips beside a cue's label: its `place` in a live show, its state, and its number's `flag`. */
export default function CueMarks({ card, flag, place }) {
  return (
    <>
      {place === 'now' && <LivePlaceChip beatId={card.beatId} />}
      {place === 'next' && <Chip icon={ChevronsRight} tone="title" title="Next" />}
      {card.isFollowOn && <Chip icon={CornerDownRight} title="Follow-on" />}
      {card.isCut && <Chip icon={Scissors} tone="danger" title="Cut" />}
      {flag && <Chip icon={TriangleAlert} tone="warning" title={FLAG_NAMES[flag]} />}
    </>
  );
}

import { FLAG_NAMES } from '@wingcall/rules/cues/cueNumbers.js';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Radio from 'lucide-react-native/icons/radio';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Chip } from '../kit/index.js';

/** The chips beside a cue's label: its `place` in a live show, its state, and its number's `flag`. */
export default function CueMarks({ card, flag, place }) {
  return (
    <>
      {place === 'now' && <Chip icon={Radio} tone="live" title="Now" />}
      {place === 'next' && <Chip icon={ChevronsRight} tone="title" title="Next" />}
      {card.isFollowOn && <Chip icon={CornerDownRight} title="Follow-on" />}
      {card.isCut && <Chip icon={Scissors} tone="danger" title="Cut" />}
      {flag && <Chip icon={TriangleAlert} tone="warning" title={FLAG_NAMES[flag]} />}
    </>
  );
}

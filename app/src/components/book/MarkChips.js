import { markTitle, VISIBILITY_NAMES } from '@wingcall/rules/book/marks.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { KIND_LOOKS, markTone, VISIBILITY_ICONS } from '../../utils/book/markLook.js';
import { Chip } from '../kit/index.js';
import CueChip from '../runsheets/CueChip.js';

/** A mark as the margin shows it: a chip for each of its cues, or one for itself. */
export default function MarkChips({ mark }) {
  const departments = useDepartments();
  if (mark.cards.some((card) => !card.isCut))
    return mark.cards.map((card) => <CueChip key={card.id} card={card} />);
  const tone = markTone(mark);
  if (mark.kind !== 'cue' && mark.visibility === 'private')
    return <Chip icon={VISIBILITY_ICONS.private} tone={tone} title={VISIBILITY_NAMES.private} />;
  return (
    <Chip icon={KIND_LOOKS[mark.kind].icon} tone={tone} title={markTitle(mark, departments)} />
  );
}

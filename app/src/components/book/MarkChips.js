import { markTitle } from '@wingcall/rules/book/marks.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { KIND_LOOKS, markTone, VISIBILITY_LOOKS } from '../../utils/book/markLook.js';
import { Chip } from '../kit/index.js';
import CueChip from '../runsheets/CueChip.js';

/** A mark as the margin shows it: a chip for each of its cues, or one for itself. */
export default function MarkChips({ mark }) {
  const departments = useDepartments();
  if (mark.cards.some((card) => !card.isCut))
    return mark.cards.map((card) => <CueChip key={card.id} card={card} />);
  const isOwnJotting = mark.kind !== 'cue' && mark.visibility === 'private';
  const { icon, label } = isOwnJotting ? VISIBILITY_LOOKS.private : KIND_LOOKS[mark.kind];
  return <Chip icon={icon} tone={markTone(mark)} title={label ?? markTitle(mark, departments)} />;
}

import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { CARD_ICONS } from '../../constants/cardIcons.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { Chip } from '../kit/index.js';

/** A cue in small: its icon and label in its type's colour. */
export default function CueChip({ card, style }) {
  return (
    <Chip
      icon={CARD_ICONS[card.type]}
      tone={card.type}
      title={cueLabel(card, useDepartments())}
      style={style}
    />
  );
}

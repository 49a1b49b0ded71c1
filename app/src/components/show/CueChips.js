import { Stack } from '../kit/index.js';
import CueChip from '../runsheets/CueChip.js';

/** Cues by their numbers alone. */
export default function CueChips({ cards }) {
  return (
    <Stack row wrap gap="xs">
      {cards.map((card, position) => (
        <CueChip key={position} card={card} />
      ))}
    </Stack>
  );
}

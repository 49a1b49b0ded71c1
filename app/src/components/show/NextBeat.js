import { shownCards } from '@wingcall/rules/show/place.js';
import { fade } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { dotted } from '../../utils/wording.js';
import BeatTrigger from '../book/BeatTrigger.js';
import { Card, Text } from '../kit/index.js';
import CueLine from './CueLine.js';

/** The beat that the caller works from: its trigger and cues, and the names of those after it. */
export default function NextBeat({ outline, step }) {
  const styles = useStyles();
  if (!step) return null;
  const later = outline.steps.slice(step.index + 1, step.index + 3).map(({ beat }) => beat.title);
  return (
    <Card role="group" aria-label="Next beat" style={styles.card}>
      <Text variant="label" tone="title">
        Next · {step.beat.title}
      </Text>
      <BeatTrigger beat={step.beat} />
      {shownCards(step).map((card, position) => (
        <CueLine key={position} card={card} />
      ))}
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {later.length > 0 ? `Then: ${dotted(...later)}` : 'That is the last beat.'}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { backgroundColor: palette.bar, borderColor: fade(palette.title, 0.45) },
}));

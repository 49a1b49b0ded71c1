import { shownCards } from '@wingcall/rules/show/place.js';
import { BAR_TEXT_SCALE, fade, SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { DESK_TRIM_SCALE, useDeskText } from '../../hooks/show/useDeskText.js';
import { MOST_LARGE_NUMBERS } from '../../utils/show/fitCues.js';
import { dotted } from '../../utils/wording.js';
import BeatTrigger from '../book/BeatTrigger.js';
import { Card, Text } from '../kit/index.js';
import CueLine from './CueLine.js';
import CueNumbers from './CueNumbers.js';

const LONG_TRIGGER_CHARS = 60;

/**
 * The beat that the caller works from: its trigger and cues, and the names of those after it. What
 * the cues do gives way before any cue number on the desk could be pushed out of sight.
 */
export default function NextBeat({ outline, step, noticeCount = 0, hasLamps, onOpen }) {
  const styles = useStyles();
  const { isBrief, isSmall, mostDescribed, largestScale } = useDeskText();
  if (!step) return null;
  const later = outline.steps.slice(step.index + 1, step.index + 3).map(({ beat }) => beat.title);
  const cards = shownCards(step);
  // A long trigger takes the room of this many cues, and each notice on the desk that of one.
  const overrun = Math.floor(step.beat.trigger.length / LONG_TRIGGER_CHARS);
  const isNumbersOnly = onOpen && cards.length > Math.max(0, mostDescribed - overrun - noticeCount);
  const isTight = isBrief || (isSmall && (hasLamps || noticeCount > 0));
  const hasMany = isSmall && cards.length > MOST_LARGE_NUMBERS;
  const sizeOfMany = hasLamps && noticeCount > 0 ? 'small' : 'body';
  const isCrowded = hasMany || (isSmall && noticeCount > (hasLamps ? 0 : 1));

  return (
    <LargestScaleContext value={isCrowded ? DESK_TRIM_SCALE : largestScale}>
      <Card role="group" aria-label="Next beat" style={[styles.card, isSmall && styles.small]}>
        <Text variant="label" tone="title" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          Next · {step.beat.title}
        </Text>
        <BeatTrigger
          beat={step.beat}
          maxFontSizeMultiplier={overrun > 0 ? DESK_TRIM_SCALE : undefined}
        />
        {isNumbersOnly ? (
          <CueNumbers step={step} variant={hasMany ? sizeOfMany : 'heading'} onPress={onOpen} />
        ) : (
          cards.map((card, position) => <CueLine key={position} card={card} numberOfLines={2} />)
        )}
        {(!isTight || cards.length === 0) && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {later.length > 0 ? `Then: ${dotted(...later)}` : 'That is the last beat.'}
          </Text>
        )}
      </Card>
    </LargestScaleContext>
  );
}

const useStyles = createStyles((palette) => ({
  card: { backgroundColor: palette.bar, borderColor: fade(palette.title, 0.45) },
  small: { gap: 0, paddingHorizontal: SPACE.gap, paddingVertical: SPACE.sm },
}));

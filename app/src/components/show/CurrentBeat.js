import { shownCards } from '@wingcall/rules/show/place.js';
import { BAR_TEXT_SCALE } from '../../constants/tokens.js';
import { useDeskText } from '../../hooks/show/useDeskText.js';
import { dotted } from '../../utils/wording.js';
import { Stack, Text } from '../kit/index.js';
import CueCard from './CueCard.js';
import CueChips from './CueChips.js';
import IntervalClock from './IntervalClock.js';
import Pane from './Pane.js';

function titleOf({ step, isDeleted, isUnknown }) {
  if (step) return step.beat.title;
  if (isDeleted) return 'This beat was deleted';
  return isUnknown ? 'Waiting for this beat' : 'Top of the show';
}

function variantFor({ length }, isBrief) {
  if (length <= (isBrief ? 16 : 24)) return 'display';
  return length <= 44 ? 'title' : 'heading';
}

/**
 * The large beat, which never scrolls away, over its children and cues. Those of the `own`
 * departments stand out, in the beat's order.
 */
export default function CurrentBeat({
  live: { show, outline, isCalling },
  place,
  label,
  own = [],
  children,
}) {
  const { isBrief, largestScale } = useDeskText();
  const { step } = place;
  const title = titleOf(place);
  const emphasisOf = (card) =>
    own.length === 0 ? 'usual' : own.includes(card.department) ? 'own' : 'other';
  const isNumberOnly = (card) => isBrief && (isCalling || emphasisOf(card) === 'other');
  const cards = step ? shownCards(step) : [];

  return (
    <>
      <Stack gap="none">
        <Text variant="label" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {dotted(label, step && `Beat ${step.index + 1} of ${outline.steps.length}`)}
        </Text>
        <Text
          role="heading"
          aria-live="polite"
          variant={variantFor(title, isBrief)}
          numberOfLines={3}
          maxFontSizeMultiplier={largestScale / BAR_TEXT_SCALE}
        >
          {title}
        </Text>
      </Stack>
      <Pane kind="main" topic={step?.beat.id}>
        {step?.beat.isInterval && step.beat.id === show.currentBeatId && (
          <IntervalClock show={show} beat={step.beat} />
        )}
        {children}
        {cards.map(
          (card, position) =>
            !isNumberOnly(card) && (
              <CueCard key={position} card={card} emphasis={emphasisOf(card)} />
            )
        )}
        {cards.some(isNumberOnly) && <CueChips cards={cards.filter(isNumberOnly)} />}
      </Pane>
    </>
  );
}

import { shownCards } from '@wingcall/rules/show/place.js';
import { useDeskText } from '../../../hooks/show/useDeskText.js';
import BeatTitle from '../BeatTitle.js';
import CueCard from '../CueCard.js';
import CueChips from '../CueChips.js';
import IntervalClock from '../IntervalClock.js';
import Pane from '../Pane.js';

/** A beat over its children and cues. Those of the `own` departments stand out, in the beat's order. */
export default function FollowedBeat({
  live: { show, outline },
  place,
  label,
  own,
  isStoodBy,
  children,
}) {
  const { isBrief, isSmall } = useDeskText();
  const { step } = place;
  const emphasisOf = (card) =>
    own.length === 0 ? 'usual' : own.includes(card.department) ? 'own' : 'other';
  const isTight = isBrief || (isSmall && isStoodBy);
  const isNumberOnly = (card) => isTight && emphasisOf(card) === 'other';
  const cards = step ? shownCards(step) : [];

  return (
    <>
      <BeatTitle outline={outline} place={place} label={label} />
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

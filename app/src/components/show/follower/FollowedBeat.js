import { shownCards } from '@wingcall/rules/show/place.js';
import { LargestScaleContext } from '../../../contexts/LargestScaleContext.js';
import { DESK_TRIM_SCALE, useDeskText } from '../../../hooks/show/useDeskText.js';
import { Stack } from '../../kit/index.js';
import CueLabel from '../../runsheets/CueLabel.js';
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
  const isCrowded = isSmall && isStoodBy;
  const isNumberOnly = (card) => (isBrief || isCrowded) && emphasisOf(card) === 'other';
  // A standby can squeeze the pane shut, so a follower's own numbers then stand outside it.
  const isPinned = (card) => isCrowded && emphasisOf(card) === 'own';
  const shown = step ? shownCards(step) : [];
  const hasRoomForRest = !(isBrief && isStoodBy);
  const cards = shown.filter((card) => hasRoomForRest && !isPinned(card));

  return (
    <>
      <BeatTitle outline={outline} place={place} label={label} isCrowded={isCrowded} />
      {shown.some(isPinned) && (
        <LargestScaleContext value={DESK_TRIM_SCALE}>
          <Stack row wrap role="group" aria-label="Your cue">
            {shown.filter(isPinned).map((card) => (
              <CueLabel key={card.id} card={card} />
            ))}
          </Stack>
        </LargestScaleContext>
      )}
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

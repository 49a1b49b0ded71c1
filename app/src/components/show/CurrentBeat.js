import { shownCards } from '@wingcall/rules/show/place.js';
import { dotted } from '../../utils/wording.js';
import { Stack, Text } from '../kit/index.js';
import CueCard from './CueCard.js';
import IntervalClock from './IntervalClock.js';

function titleOf({ step, isDeleted, isUnknown }) {
  if (step) return step.beat.title;
  if (isDeleted) return 'This beat was deleted';
  return isUnknown ? 'Waiting for this beat' : 'Top of the show';
}

/** The large beat and its cues. Those of the `own` departments stand out, in the beat's order. */
export default function CurrentBeat({ live: { show, outline }, place, label, own = [], children }) {
  const { step } = place;
  const emphasisOf = (card) =>
    own.length === 0 ? 'usual' : own.includes(card.department) ? 'own' : 'other';
  return (
    <>
      <Stack gap="none">
        <Text variant="label" tone="muted">
          {dotted(label, step && `Beat ${step.index + 1} of ${outline.steps.length}`)}
        </Text>
        <Text role="heading" aria-live="polite" variant="display" numberOfLines={3}>
          {titleOf(place)}
        </Text>
      </Stack>
      {children}
      {step?.beat.isInterval && step.beat.id === show.currentBeatId && (
        <IntervalClock show={show} beat={step.beat} />
      )}
      {step &&
        shownCards(step).map((card, position) => (
          <CueCard key={position} card={card} emphasis={emphasisOf(card)} />
        ))}
    </>
  );
}

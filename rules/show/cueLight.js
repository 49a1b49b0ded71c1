import { calledCards, placeOf, stepsOf } from './place.js';

/**
 * What the cue light of these departments says: the cards that are `standing`, the `gos` (latest
 * first, each with its `cards`), and the cards that were `passed` or `cancelled`. A card that has
 * been standing is always in one of them, so that no standby goes out without a word.
 *
 * @param stoodBy The cards seen standing so far, which may since have been cut, moved or deleted.
 * @param givenAt The time of the last GO that was shown, which no later edit can unsay.
 */
export function cueLightOf({ outline, vacated, heard, stoodBy, givenAt }, departments) {
  const { currentBeatId, standby } = heard.confirmed;
  const cardsOn = (steps) => steps.flatMap((step) => calledCards(step, departments));
  const { index: reached } = placeOf(outline, vacated, currentBeatId);

  // A Next that skipped beats or went backwards is a place to be, not a GO.
  const isOneStep = (go) => placeOf(outline, vacated, go.fromBeatId).next?.beat.id === go.beatId;
  const gos = heard.gos
    .filter((go) => go.at === givenAt || isOneStep(go))
    .map((go) => ({ ...go, cards: cardsOn(stepsOf(outline, [go.beatId])) }));
  const hadNoGo = ({ beat }) => !gos.some(({ beatId }) => beatId === beat.id);

  const standingIds = standby?.beatIds ?? [];
  const lapsedIds = heard.lapsed.map(({ beatId }) => beatId);
  const lapsed = stepsOf(outline, lapsedIds);
  const standing = cardsOn(stepsOf(outline, standingIds));
  const goneCards = gos.flatMap((go) => (go.isOver ? [] : go.cards));
  const wentElsewhere = ({ id, beatId }) =>
    !standingIds.includes(beatId) && goneCards.some((card) => card.id === id);
  const isStillCalled = ({ id, beatId }) =>
    [...standing, ...cardsOn(stepsOf(outline, [beatId]))].some((card) => card.id === id);
  const withdrawn = stoodBy.filter(
    (card) =>
      departments.includes(card.department) &&
      [...standingIds, ...lapsedIds].includes(card.beatId) &&
      !isStillCalled(card) &&
      !wentElsewhere(card)
  );

  return {
    standing,
    gos: gos.filter(({ isOver, cards }) => !isOver && cards.length > 0),
    passed: cardsOn(lapsed.filter((step) => step.index <= reached && hadNoGo(step))),
    cancelled: [...withdrawn, ...cardsOn(lapsed.filter((step) => step.index > reached))],
  };
}

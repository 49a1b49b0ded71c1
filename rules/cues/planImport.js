import { groupBy, pick } from '../collections.js';
import { titleFromCue } from './cueSheet.js';
import { placeBeats } from './placeBeats.js';
import { versionOf } from './schemas.js';

const cardFrom = (cue) =>
  pick(cue, ['type', 'department', 'cueNumber', 'text', 'isFollowOn', 'isCut']);

const isSameSection = (a, b) => a.act === b?.act && a.scene === b?.scene;

/** A heading among existing beats would rename those after it, unless it is theirs already. */
function headingFor(beat, above, following) {
  const fits = !following || isSameSection(beat, following.section);
  if (!fits || isSameSection(beat, above)) return {};
  return { act: beat.act === above?.act ? '' : beat.act, scene: beat.scene };
}

function newBeats(groups, chosenIn, steps, departments) {
  const places = placeBeats(groups, steps, departments);
  const sectionAt = new Map();
  return groups.flatMap((group, index) => {
    if (group.step || !chosenIn.has(group)) return [];
    const place = places[index];
    const above = sectionAt.get(place) ?? steps[place]?.section;
    const heading = headingFor(group.beat, above, steps[place + 1]);
    if (heading.act || heading.scene) sectionAt.set(place, group.beat);
    return {
      ...pick(group.beat, ['title', 'trigger', 'durationSec', 'isInterval']),
      ...heading,
      afterId: steps[place]?.beat.id ?? null,
      cards: chosenIn.get(group).flatMap(({ cue }) => (cue ? cardFrom(cue) : [])),
    };
  });
}

/** New cues for a beat that exists. Each follows the card that is above it in the file. */
function newCards({ cues, step }, chosen, cardOf) {
  const beatId = step.beat.id;
  let afterId = cues.some((cue) => cardOf.has(cue)) ? null : undefined;
  return cues.flatMap((cue) => {
    if (cardOf.get(cue)?.beatId === beatId) afterId = cardOf.get(cue).id;
    return chosen.some((entry) => entry.cue === cue) ? { ...cardFrom(cue), beatId, afterId } : [];
  });
}

/** A beat that was only ever its cue would be left as a GO with nothing on it. */
function emptiedBeatIds(steps, deletedIds, departments) {
  const isOnlyItsCue = ({ beat, cards }) =>
    cards.length > 0 &&
    cards.every(({ id }) => deletedIds.has(id)) &&
    beat.title === titleFromCue(cards[0], departments) &&
    !(beat.act || beat.scene || beat.isInterval);
  return new Set(steps.filter(isOnlyItsCue).map(({ beat }) => beat.id));
}

const patches = (pairs) =>
  pairs
    .filter(([, patch]) => Object.keys(patch).length > 0)
    .map(([{ id }, patch]) => ({ id, ...patch }));

/**
 * The body of an import that applies the `chosen` differences of a comparison: some of its `added`,
 * `changed` and `missing`. Missing cues are cut, unless `deletesMissing`.
 */
export function planImport({ groups, cardOf }, chosen, { steps, departments }) {
  const { added, changed, missing, deletesMissing } = chosen;
  const chosenIn = groupBy(added, ({ group }) => group);
  const gone = missing.map(({ card }) => card);
  const [cut, deleted] = deletesMissing ? [[], gone] : [gone, []];
  const emptied = emptiedBeatIds(steps, new Set(deleted.map(({ id }) => id)), departments);
  for (const { step } of groups) emptied.delete(step?.beat.id);

  return {
    beats: newBeats(groups, chosenIn, steps, departments),
    cards: [...chosenIn].flatMap(([group, own]) =>
      group.step ? newCards(group, own, cardOf) : []
    ),
    changedBeats: patches(changed.map(({ beat, beatPatch }) => [beat, beatPatch])),
    changedCards: [
      ...patches(changed.map(({ card, patch }) => [card, patch])),
      ...cut.map(({ id }) => ({ id, isCut: true })),
    ],
    removedBeatIds: [...emptied],
    removedCardIds: deleted.filter(({ beatId }) => !emptied.has(beatId)).map(({ id }) => id),
    baseVersion: versionOf(steps.flatMap(({ beat, cards }) => [beat, ...cards])),
  };
}

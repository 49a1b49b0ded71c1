import { groupBy } from '../collections.js';
import { cueSheetLines } from './cueSheet.js';
import { matchCues } from './matchCues.js';

const tidy = (value) => (typeof value === 'string' ? value.trim() : value);

/** An empty cell, or a column that the file lacks, changes nothing. */
const patchOf = (row, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => (tidy(value) ?? '') !== '' && tidy(value) !== tidy(row[field])
    )
  );

/** Each of the file's beats with its cues, and the runsheet's `step` that it is, if any. */
function groupsOf({ beats, cues }, { steps, stepByBeatId }, cardOf) {
  const cuesByBeat = groupBy(cues, ({ beatIndex }) => beatIndex);
  const groups = beats.map((beat, index) => {
    const own = cuesByBeat.get(index) ?? [];
    const known = own.find((cue) => cardOf.has(cue));
    return { beat, cues: own, step: stepByBeatId.get(cardOf.get(known)?.beatId) };
  });

  const claimed = new Set(groups.map(({ step }) => step));
  const byTitle = groupBy(steps, ({ beat }) => beat.title);
  const unclaimed = groupBy(
    steps.filter((step) => !claimed.has(step)).reverse(),
    ({ beat }) => beat.title
  );
  const callsNoneOf = (step, own) =>
    !step.cards.some((card) => own.some((cue) => cue.department === card.department));
  for (const group of groups.filter(({ step }) => !step)) {
    const { title, hasOwnTitle } = group.beat;
    const namesakes = byTitle.get(title) ?? [];
    const isNamed = hasOwnTitle && namesakes.length === 1 && callsNoneOf(namesakes[0], group.cues);
    if (isNamed || group.cues.length === 0) group.step = unclaimed.get(title)?.pop();
  }
  return groups;
}

/**
 * How a file's reading differs from a runsheet's outline. Each difference has a `key`.
 * `added` holds `{ group, cue? }`, with no cue for a beat that has none; `changed` holds
 * `{ card, beat, patch, beatPatch }`; `missing` holds `{ card, beat }`.
 */
export function compareCues(reading, outline, departments) {
  const lines = cueSheetLines(outline.steps);
  const cards = lines.map(({ card }) => card);
  const cardOf = matchCues(reading.cues, cards, departments);
  const groups = groupsOf(reading, outline, cardOf);
  const statesType = reading.mapping.columns.includes('type');
  const spokenFor = new Set();
  const added = [];
  const changed = [];

  // Where two of the file's beats have been merged here, the first speaks for both.
  function beatPatchOf({ step, beat: { title, hasOwnTitle, trigger, durationSec } }) {
    if (spokenFor.has(step)) return {};
    spokenFor.add(step);
    return patchOf(step.beat, { title: hasOwnTitle ? title : '', trigger, durationSec });
  }

  groups.forEach((group, index) => {
    if (group.cues.length === 0 && !group.step) added.push({ key: `beat ${index}`, group });
    group.cues.forEach((cue, place) => {
      const card = cardOf.get(cue);
      if (!card) return void added.push({ key: `cue ${index} ${place}`, group, cue });
      const { text, type, isFollowOn, isCut } = cue;
      const patch = patchOf(card, { text, isFollowOn, isCut, type: statesType ? type : '' });
      const beatPatch = beatPatchOf(group);
      if (Object.keys({ ...patch, ...beatPatch }).length > 0)
        changed.push({ key: `change ${card.id}`, card, beat: group.step.beat, patch, beatPatch });
    });
  });

  // A lighting sheet says nothing about sound, nor a preset list about blocking.
  const kindOf = ({ department, type }) => `${department}\n${type}`;
  const matched = new Set(cardOf.values());
  const covered = new Set([...reading.cues, ...matched].map(kindOf));
  const missing = lines
    .filter(({ card }) => !matched.has(card) && !card.isCut && covered.has(kindOf(card)))
    .map(({ card, beat }) => ({ key: `missing ${card.id}`, card, beat }));

  return { groups, cardOf, added, changed, missing, sameCount: matched.size - changed.length };
}

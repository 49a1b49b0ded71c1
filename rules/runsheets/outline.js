const NO_CARDS = [];

/**
 * A runsheet in show order. Each step is `{ beat, cards, index, section, startsAtSec }`. A section is a run of
 * beats under one heading: `{ act, scene, title, durationSec }`, whose length leaves out intervals.
 *
 * @param beats The runsheet's beats, in order.
 * @param {Map} cardsByBeat Each beat's cards, in order, cut ones included.
 */
export function outlineRunsheet(beats, cardsByBeat) {
  let section;
  let cueCount = 0;
  let durationSec = 0;

  const steps = beats.map((beat, index) => {
    const previous = section;
    const act = beat.act || (previous?.act ?? '');
    const scene = beat.scene || (act === previous?.act ? previous.scene : '');
    if (act !== previous?.act || scene !== previous.scene) {
      const title = [act, scene].filter(Boolean).join(' · ');
      section = { act, scene, title, durationSec: 0 };
    }
    const cards = cardsByBeat.get(beat.id) ?? NO_CARDS;
    const step = { beat, cards, index, section, startsAtSec: durationSec };
    if (!beat.isInterval) section.durationSec += beat.durationSec ?? 0;
    durationSec += beat.durationSec ?? 0;
    cueCount += cards.filter((card) => !card.isCut).length;
    return step;
  });

  const stepByBeatId = new Map(steps.map((step) => [step.beat.id, step]));
  return { steps, stepByBeatId, cueCount, durationSec };
}

import { bareNumber, cueLabel, cuePrefix } from './cardTypes.js';

/** Lower case without accents, so that "cafe" finds "Café". */
export const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const squeezed = (text) => fold(text).replace(/\s+/g, '');

/** Whether "lx47", "LX 47" or "47" names this very card. */
export function namesCue(query, card, departments) {
  const wanted = squeezed(query);
  const number = bareNumber(card, departments);
  const names = [card.cueNumber, number, cuePrefix(card, departments) + number];
  return Boolean(number) && names.some((name) => squeezed(name) === wanted);
}

/** The outline's steps that match a cue number, or words from a title, scene, trigger or card. */
export function searchSteps(steps, query, departments) {
  const wanted = squeezed(query);
  if (!wanted) return steps;
  const exact = steps.filter(({ cards }) =>
    cards.some((card) => namesCue(wanted, card, departments))
  );
  if (exact.length > 0) return exact;

  const words = fold(query).trim().split(/\s+/);
  return steps.filter(({ beat, cards, section, calledOn = beat.trigger }) => {
    const names = [
      section.act + section.scene,
      ...cards.map((card) => cueLabel(card, departments)),
    ];
    const prose = fold([beat.title, calledOn, ...cards.map((card) => card.text)].join('\n'));
    return (
      names.some((name) => squeezed(name).includes(wanted)) ||
      words.every((word) => prose.includes(word))
    );
  });
}

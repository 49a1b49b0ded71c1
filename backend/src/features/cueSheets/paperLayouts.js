import { cueSheetLines } from '@wingcall/rules/cues/cueSheet.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { formatDuration } from '@wingcall/rules/time.js';

const columnsOf = (shares) =>
  Object.entries(shares).map(([heading, share]) => ({ heading, share }));

// Paper may be monochrome, so a cue's state is in words.
const cueCell = (card, departments) => [
  { text: cueLabel(card, departments), font: 'bold', isStruck: card.isCut },
  { text: card.isCut ? 'CUT' : '', font: 'bold' },
  { text: card.isFollowOn ? 'follow-on' : '', font: 'italic' },
];

const textCell = (card) => [{ text: card.text, isStruck: card.isCut }];
const triggerCell = ({ calledOn }) => [{ text: calledOn, font: 'serifItalic' }];

/** The cues that pass a filter. Those on one beat share its trigger and title. */
export function cueSheetLayout(steps, filter, departments) {
  const blockOf = (step) => ({
    heading: step.section.title,
    rows: cueSheetLines([step], filter).map(({ card }, place) => [
      cueCell(card, departments),
      place === 0 ? triggerCell(step) : [],
      textCell(card),
      place === 0 ? [{ text: `${step.index + 1}. ${step.beat.title}` }] : [],
    ]),
  });
  return {
    columns: columnsOf({ Cue: 0.15, Trigger: 0.26, 'What happens': 0.36, Beat: 0.23 }),
    blocks: steps.map(blockOf).filter(({ rows }) => rows.length > 0),
    whenEmpty: 'There are no cues on this sheet.',
  };
}

/** Every beat, with its cards in the order that they are called. */
export function runsheetLayout(steps, departments) {
  function blockOf(step) {
    const { beat, cards, index, section } = step;
    const [first = [[], []], ...others] = cards.map((card) => [
      cueCell(card, departments),
      textCell(card),
    ]);
    const title = [
      { text: beat.title, font: 'bold' },
      { text: beat.isInterval ? 'interval' : '', font: 'italic' },
    ];
    const time = beat.durationSec === null ? [] : [{ text: formatDuration(beat.durationSec) }];
    return {
      heading: section.title,
      rows: [
        [[{ text: String(index + 1) }], title, triggerCell(step), ...first, time],
        ...others.map((cells) => [[], [], [], ...cells, []]),
      ],
    };
  }
  return {
    columns: columnsOf({
      'No.': 0.065,
      Beat: 0.2,
      Trigger: 0.2,
      Cue: 0.135,
      'What happens': 0.305,
      Time: 0.095,
    }),
    blocks: steps.map(blockOf),
    whenEmpty: 'This runsheet has no beats.',
  };
}

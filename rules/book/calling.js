import { overlaps } from './runs.js';
import { quoted } from './trigger.js';

const isOnSameWords = (mark, line) => mark.pageId === line.pageId && overlaps(mark, line);

/** For a link that stands away from its beat's `line`, where the beat is really called. */
export const calledElsewhere = (mark, line) =>
  line && !line.detached && !isOnSameWords(mark, line) ? `Called on ${quoted(line)}` : '';

/**
 * Marks to call a show from. A beat is one GO, so the link that `isLine` holds all its cards, even
 * if it names one. Any other link says that the beat is called `elsewhere`, or goes if it adds nothing.
 */
export const forCalling = (marks, lineOf) =>
  marks.flatMap((mark) => {
    const line = mark.beat && !mark.detached && lineOf(mark.beat);
    if (!line || line.detached) return mark;
    if (line.id === mark.id) {
      const cards = mark.beatCards.length > 0 ? mark.beatCards : mark.cards;
      return { ...mark, cards, isLine: true };
    }
    const elsewhere = calledElsewhere(mark, line);
    return elsewhere || mark.body || mark.visibility !== 'company' ? { ...mark, elsewhere } : [];
  });

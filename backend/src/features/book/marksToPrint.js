import { forCalling } from '@wingcall/rules/book/calling.js';
import { belongsWith, filterMarks, inBookOrder, toMark } from '@wingcall/rules/book/marks.js';
import { groupBy } from '@wingcall/rules/collections.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/**
 * A runsheet's `marks` in the order of the Book, and its `unmarked` beats, dressed as marks. Paper
 * must lose no cue, so each line also names the unmarked beats that follow it, in `thenCome`.
 */
export function marksToPrint({ pages, anchors, beats, cards, members }, { runsheetId, filter }) {
  const people = byId(members);
  const cues = {
    beats: byId(beats),
    cards: byId(cards),
    cardsByBeat: groupBy(cards, ({ beatId }) => beatId),
  };
  const everyMark = anchors
    .map((anchor) => ({
      ...toMark(anchor, cues),
      author: people.get(anchor.authorId)?.displayName,
      thenCome: [],
    }))
    .filter((mark) => belongsWith(mark, runsheetId));
  const anchorById = byId(anchors);
  const asCalled = forCalling(everyMark, (beat) => anchorById.get(beat.bookAnchorId));
  const marks = inBookOrder(filterMarks(asCalled, filter, people), pages);

  const lineByBeat = new Map(marks.filter((mark) => mark.isLine).map((mark) => [mark.beat, mark]));
  const unmarked = [];
  let lastLine;
  for (const beat of beats.filter((other) => other.runsheetId === runsheetId)) {
    lastLine = lineByBeat.get(beat) ?? lastLine;
    if (lineByBeat.has(beat)) continue;
    const asMark = toMark({ kind: 'cue', visibility: 'company', body: '', beatId: beat.id }, cues);
    const shown = filterMarks([asMark], filter, people);
    unmarked.push(...shown);
    lastLine?.thenCome.push(...shown);
  }
  return { marks, unmarked };
}

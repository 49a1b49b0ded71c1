import { audienceOf, marksByBlock, markTitle } from '@wingcall/rules/book/marks.js';
import { cutRuns } from '@wingcall/rules/book/runs.js';
import { isVerseAt, setScene } from '@wingcall/rules/book/setScene.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { groupBy } from '@wingcall/rules/collections.js';
import { drawOneLine, heightOf, wrap } from '../../services/pdf/lines.js';
import { renderPdf } from '../../services/pdf/renderPdf.js';
import { createColumn } from './column.js';

const TOP = 66;
const MARGIN_WIDTH = 178;
const GUTTER = 10;
const WIDOW_GUARD = 44;
const MOST_WARNINGS = 3;

const SETTINGS = {
  speaker: { font: 'bold', size: 8.5 },
  heading: { font: 'bold', size: 10.5 },
  speech: { font: 'serif', size: 11 },
  direction: { font: 'serifItalic', size: 10.5 },
  lyric: { font: 'serif', size: 11, indent: 18 },
};

function warningsOf({ thenCome = [] }, departments) {
  const named = thenCome
    .slice(0, MOST_WARNINGS)
    .map((next) => `Then ${markTitle(next, departments)}: ${next.beat.trigger || next.beat.title}`);
  const others = thenCome.length - named.length;
  return others > 0 ? [...named, `and ${others} more, listed at the end`] : named;
}

/** A mark's entry as paragraphs of pieces. Cues are in bold, since prompt books print in black. */
function entryOf(mark, departments) {
  const titled = (title, text = '') => [
    { font: 'bold', text: `${title} ` },
    { font: 'sans', text: text.replace(/\s+/g, ' ') },
  ];
  const cues = mark.cards.map((card) =>
    titled(
      markTitle({ cards: [card] }, departments),
      `${card.isFollowOn ? '(follow-on) ' : ''}${card.text}`
    )
  );
  const credit = [mark.author, audienceOf(mark, departments)].filter(Boolean).join(' · ');
  const body = [mark.elsewhere, ...mark.body.split('\n'), ...warningsOf(mark, departments)].filter(
    Boolean
  );
  return [
    ...(cues.length > 0 ? cues : [titled(markTitle(mark, departments), credit)]),
    ...body.map((text) => [{ font: 'italic', text }]),
  ];
}

function createPrinter(doc, departments) {
  const { margins, width } = doc.page;
  const right = width - margins.right;
  const rule = right - MARGIN_WIDTH - GUTTER;
  const textWidth = rule - GUTTER - margins.left;
  let heading = null;

  const stroke = (weight, [x1, y1], [x2, y2]) =>
    doc.lineWidth(weight).moveTo(x1, y1).lineTo(x2, y2).stroke('black');

  function frame() {
    const setting = { font: 'bold', size: 12, width: right - margins.left };
    drawOneLine(doc, heading, margins.left, margins.top - 4, setting);
    stroke(1, [margins.left, TOP - 12], [right, TOP - 12]);
    stroke(0.3, [rule, TOP - 12], [rule, doc.page.maxY()]);
  }

  const addPage = () => doc.addPage() && frame();
  const text = createColumn(doc, { left: margins.left, top: TOP, addPage });
  const margin = createColumn(doc, { left: rule + GUTTER, top: TOP, addPage });

  /** Brings both columns level, and writes the marks beside the line of text that comes next. */
  function writeBeside(marks, line) {
    const entries = marks
      .flatMap((mark) => entryOf(mark, departments))
      .flatMap((pieces) => wrap(doc, pieces, { size: 9, width: MARGIN_WIDTH, hang: 8 }));
    text.catchUp(margin);
    text.needs(heightOf(entries) + 2);
    text.needs(line.height + 2);
    margin.catchUp({ page: text.page, y: text.y + 2 });
    for (const entry of entries) margin.write(entry);
    margin.y += 4;
  }

  function paint({ parts, height }, y, starting) {
    const foot = y + height - 2;
    const marked = parts.filter(({ piece }) => piece.ranges.length > 0);
    for (const { piece, x, width: span } of marked) {
      const from = text.left + x;
      doc.rect(from, y, span, height - 2).fill('gainsboro');
      if (piece.ranges.some(({ kind }) => kind === 'cue'))
        stroke(1.2, [from, foot], [from + span, foot]);
    }
    if (starting.length > 0 && marked.length > 0)
      stroke(0.3, [text.left + marked.at(-1).x, foot], [margin.left - 3, foot]);
  }

  function writeBlock({ lines, continues }, { covering, starting }) {
    const wrapped = lines.flatMap(({ kind, runs }, index) => {
      const { font, ...setting } = SETTINGS[kind];
      const pieces = cutRuns(runs, covering).map((piece) => ({
        ...piece,
        font: piece.isDirection ? SETTINGS.direction.font : font,
      }));
      return wrap(doc, pieces, {
        ...setting,
        width: textWidth,
        hang: isVerseAt(lines, index) ? 14 : 0,
      });
    });
    if (!continues && text.y > TOP) text.y += 7;
    // The gap for a crowded margin goes above a speech, and not between it and its speaker.
    if (starting.length > 0 && wrapped.length <= 3) text.catchUp(margin);
    text.needs(WIDOW_GUARD);

    const waiting = new Set(starting);
    for (const line of wrapped) {
      const reached =
        line === wrapped.at(-1) ? starting : line.parts.flatMap(({ piece }) => piece.ranges);
      const beside = reached.filter((mark) => waiting.delete(mark));
      if (beside.length > 0) writeBeside(beside, line);
      text.write(line, (y) => paint(line, y, beside));
    }
  }

  function startSection(title) {
    const isFirst = heading === null;
    heading = title;
    if (isFirst) frame();
    else text.turnTo(doc.bufferedPageRange().count);
  }

  /** A mark that has no place in the text, beside what it is called on and a remark. */
  function writeListed(mark, words, remark) {
    const pieces = [
      { font: 'serif', text: `${words} ` },
      { font: 'italic', text: remark },
    ];
    const lines = wrap(doc, pieces, { size: 10, width: textWidth });
    writeBeside([mark], lines[0]);
    for (const line of lines) text.write(line);
    text.y += 7;
  }

  return { startSection, writeBlock, writeListed };
}

/** The prompt book: each scene from a new page, then whatever has no place in the text. */
export default function drawPromptBook({ pages, marks, unmarked, departments, ...options }) {
  const LOOSE = 'loose';
  const marksOn = groupBy(marks, (mark) => (mark.detached ? LOOSE : mark.pageId));

  return renderPdf(options, (doc) => {
    const printer = createPrinter(doc, departments);
    for (const page of pages) {
      const blocks = setScene(page.text);
      const spread = marksByBlock(blocks, marksOn.get(page.id) ?? []);
      printer.startSection(page.scene);
      blocks.forEach((block, index) => printer.writeBlock(block, spread[index]));
    }

    if (unmarked.length > 0) printer.startSection('Cues not on a line');
    for (const mark of unmarked)
      printer.writeListed(mark, `${mark.beat.order + 1}. ${mark.beat.title}`, mark.beat.trigger);

    const scenes = new Map(pages.map(({ id, scene }) => [id, scene]));
    if (marksOn.has(LOOSE)) printer.startSection('Needs placing');
    for (const mark of marksOn.get(LOOSE) ?? [])
      printer.writeListed(mark, quoted(mark), scenes.get(mark.pageId) ?? '');
  });
}

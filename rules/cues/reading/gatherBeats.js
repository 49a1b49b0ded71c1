import { formatCount, LIMITS } from '../../limits.js';
import { CUE_NUMBER_CHARS } from '../../runsheets/resources.js';
import { namesCue } from '../../runsheets/search.js';
import { departmentKey } from '../../schemas.js';
import { shortened, titleFromCue, titleFromText } from '../cueSheet.js';
import { readSectionHeading, saysInterval } from './cells.js';
import { createRowReader } from './createRowReader.js';
import { filledCells, isWide } from './findHeader.js';
import { looksLikeNumber } from './words.js';

function faultIn({ cueNumber, text, department }) {
  if (cueNumber.length > CUE_NUMBER_CHARS)
    return `Its cue number is longer than ${CUE_NUMBER_CHARS} characters.`;
  if (text.length > LIMITS.textChars)
    return `Its text is longer than ${formatCount(LIMITS.textChars)} characters.`;
  return departmentKey.safeParse(department).success ? null : 'Its department’s name is too long.';
}

/** A beat is one GO, so a row joins the one above only if the sheet says that they go together. */
function joins(open, { cards, beatNumber, title, trigger }, departments) {
  if (!open || cards.length === 0) return false;
  if (open.cards.length + cards.length > LIMITS.cardsPerBeat) return false;
  if (beatNumber) return beatNumber === open.beatNumber;
  if (title && title !== open.title) return false;
  if (cards.every((card) => card.isFollowOn)) return open.cards.length > 0;
  const [, partner] = /(?:^| · )(?:with |w\/ ?)(.+)$/i.exec(trigger) ?? [];
  if (partner && open.cards.some((card) => namesCue(partner, card, departments))) return true;
  const isCalledAlready = (card) =>
    open.cards.some((other) => other.department === card.department);
  return Boolean(title) && !cards.some(isCalledAlready);
}

/** Reads the rows under the header into `{ beats, cues, skipped, warnings }`. */
export function gatherBeats(table, production) {
  const { rows, names, mapping, isLiteral } = table;
  const readRow = createRowReader(table, production);
  const asOneText = (row) => filledCells(row).join().toLowerCase();
  const headerText = asOneText({ cells: names });
  const result = { beats: [], cues: [], skipped: [], warnings: [] };
  let section = { act: '', scene: '' };
  let open = null;

  function enterSection({ act, scene }) {
    const isNewAct = Boolean(act) && act !== section.act;
    section = {
      act: shortened(act || section.act, LIMITS.nameChars),
      scene: shortened(scene || (isNewAct ? '' : section.scene), LIMITS.nameChars),
    };
  }

  function startBeat(row, { cards, beatNumber, title, words, trigger, durationSec, isInterval }) {
    const madeUp =
      titleFromText([beatNumber, words].filter(Boolean).join(' · ')) ||
      (cards[0] && titleFromCue({ ...cards[0], text: '' }, production.departments));
    result.beats.push({
      ...{ row: row.number, trigger, durationSec, ...section },
      title: title || madeUp,
      hasOwnTitle: Boolean(title),
      isInterval: isInterval ?? saysInterval(title || words),
    });
    open = { beatNumber, title, cards: [] };
  }

  function addToCueAbove({ cards: [card] }) {
    const cue = result.cues.at(-1);
    const text = cue.text.includes(card.text) ? cue.text : `${cue.text}\n${card.text}`;
    const fault = faultIn({ ...cue, text });
    if (!fault) cue.text = text;
    return fault ?? `It continues the cue in row ${cue.row}, and its text is added there.`;
  }

  /** The act or scene that a row with one thing in it stands for, if it is no cue. */
  function headingIn({ role, text }) {
    if (isLiteral || !text || text.length > LIMITS.nameChars) return undefined;
    const isTitle =
      role === 'text'
        ? mapping.unnumberedAreHeadings
        : role === 'cueNumber' &&
          mapping.columns.includes('text') &&
          !looksLikeNumber(text) &&
          /\p{L}{4}/u.test(text);
    return readSectionHeading(text) ?? (isTitle ? { scene: text } : undefined);
  }

  /** Returns why the row gave no cue or beat of its own, if it gave none. */
  function take(row) {
    if (asOneText(row) === headerText) return 'It repeats the header.';
    const read = readRow(row);
    const only = read.only ?? { text: isWide(row) ? '' : filledCells(row)[0] };
    if (saysInterval(only.text)) {
      Object.assign(read, {
        cards: [],
        title: titleFromText(only.text),
        trigger: '',
        act: '',
        scene: '',
      });
    } else if (headingIn(only)) {
      enterSection(headingIn(only));
      return `“${only.text}” is read as a heading.`;
    }
    enterSection(read);

    const { cards, durationSec } = read;
    const fault = cards.map(faultIn).find(Boolean);
    if (fault) return fault;
    if (cards.length > LIMITS.cardsPerBeat) return `It has more than ${LIMITS.cardsPerBeat} cues.`;
    if (cards.length === 0 && !read.title && !read.words.trim())
      return 'It has no cue number or text.';
    if (read.continuesCue && cards.length === 1 && result.cues.length > 0)
      return addToCueAbove(read);

    if (joins(open, read, production.departments)) result.beats.at(-1).durationSec ??= durationSec;
    else startBeat(row, read);
    open.cards.push(...cards);
    const place = { row: row.number, beatIndex: result.beats.length - 1, durationSec };
    result.cues.push(...cards.map((card) => ({ ...card, ...place })));
    result.warnings.push(...read.warnings.map((message) => ({ row: row.number, message })));
    return null;
  }

  for (const row of rows) {
    const reason = take(row);
    if (reason) result.skipped.push({ row: row.number, reason });
  }
  return result;
}

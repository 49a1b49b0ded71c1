import path from 'node:path';
import { MOST_SCENES } from '@wingcall/rules/book/resources.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatCount } from '@wingcall/rules/limits.js';
import { cleanText } from '@wingcall/rules/schemas.js';
import { TOO_MANY_SCENES } from '@wingcall/rules/scripts/draft.js';
import { findScenes } from '@wingcall/rules/scripts/scenes/findScenes.js';
import { checkTextSize } from '../checkTextSize.js';

const MOST_LINES = 300_000;
const OTHER_FORMATS = /^\.(doc|rtf|odt|pages|fdx|html?|epub|xlsx?|pptx?|zip|png|jpe?g|heic)$/;
const SCAN = 'This PDF has no text: it looks like a scan. It can be read as a PDF, but not marked.';

const overLimit = (message) => new Refusal('over_limit', { message });
const unreadable = (message) => new Refusal('unreadable', { message });

function decode(bytes) {
  checkTextSize([bytes]);
  try {
    return cleanText(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw unreadable(
      'That file is not UTF-8 text. Open it in a text editor, choose Save As with the encoding UTF-8, and try again.'
    );
  }
}

/** Each reader is loaded only when it is needed, since every script gets a new process. */
async function readLines({ name, bytes }) {
  const extension = path.extname(name).toLowerCase();
  if (extension === '.pdf') return (await import('./readPdf.js')).readPdf(bytes);
  if (extension === '.docx') return (await import('./readWord.js')).readWord(bytes);
  if (['.fountain', '.spmd'].includes(extension))
    return (await import('./readFountain.js')).readFountain(decode(bytes));
  if (OTHER_FORMATS.test(extension))
    throw unreadable(
      `A ${extension} file cannot be imported. Save it as .docx, PDF or plain text.`
    );
  return { lines: decode(bytes).split(/[\n\f\v\u2028\u2029]/) };
}

/** Reads an uploaded script into `{ scenes, warnings }`. Runs in a child process. */
export default async function readScript(file) {
  const { lines, outline, warnings = [], isScan } = await readLines(file);
  if (isScan) return { scenes: [], warnings: [SCAN] };
  if (lines.every((line) => line.trim() === '')) throw unreadable('That script has no text in it.');
  if (lines.length > MOST_LINES)
    throw overLimit(`A script can have ${formatCount(MOST_LINES)} lines at most.`);
  checkTextSize(lines);

  const found = findScenes(lines, outline);
  if (found.scenes.length > MOST_SCENES) throw overLimit(TOO_MANY_SCENES);
  return { scenes: found.scenes, warnings: [...warnings, ...found.warnings] };
}

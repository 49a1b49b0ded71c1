import { incidentCaption } from '@wingcall/rules/reports/layout.js';
import { paragraphsOf, parseRichText } from '@wingcall/rules/reports/richText.js';
import { drawLine, drawOneLine, heightOf, wrap, wrapText } from '../../services/pdf/lines.js';
import { renderPdf } from '../../services/pdf/renderPdf.js';

const INK = '#141d33';
const MUTED = '#526078';
const ACCENT = '#6200ee';
const RULE = '#d5dae6';
const BODY = { font: 'sans', size: 10.5, colour: INK };
const INDENT = 18;
const SPAN_WIDTH = 100;
const LENGTH_WIDTH = 70;

const leftOf = (doc) => doc.page.margins.left;
const widthOf = (doc) => doc.page.width - doc.page.margins.left - doc.page.margins.right;

function makeRoom(doc, height) {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
}

/** Draws lines down from `doc.y`, over as many pages as they take. */
function flow(doc, lines, { left = leftOf(doc), colour = INK } = {}) {
  for (const line of lines) {
    makeRoom(doc, line.height);
    const top = doc.y;
    drawLine(doc, line, left, top, colour);
    doc.y = top + line.height;
  }
}

const write = (doc, text, setting) =>
  flow(doc, wrapText(doc, text, { ...BODY, width: widthOf(doc), ...setting }), setting);

function rule(doc, colour, weight) {
  doc.moveTo(leftOf(doc), doc.y).lineTo(leftOf(doc) + widthOf(doc), doc.y);
  doc.lineWidth(weight).stroke(colour);
}

function drawHeading(doc, title) {
  doc.y += 14;
  makeRoom(doc, 64);
  write(doc, title.toUpperCase(), { font: 'bold', size: 9.5, colour: ACCENT });
  doc.y += 3;
}

function fontOf({ bold, italic }) {
  if (bold) return italic ? 'boldItalic' : 'bold';
  return italic ? 'italic' : 'sans';
}

function piecesByLine(spans) {
  const lines = [[]];
  for (const span of spans) {
    if (span.text === '\n') lines.push([]);
    else lines.at(-1).push({ text: span.text, font: fontOf(span) });
  }
  return lines;
}

function drawParagraph(doc, { depth, marker, spans }) {
  makeRoom(doc, 2 * BODY.size);
  const [markerLeft, top] = [leftOf(doc) + (depth - 1) * INDENT, doc.y];
  const [markerLine] = wrapText(doc, marker ? `${marker} ` : '', { ...BODY, width: widthOf(doc) });
  drawLine(doc, markerLine, markerLeft, top, INK);
  doc.y = top;

  const left = markerLeft + Math.max(INDENT, markerLine.width);
  const setting = { ...BODY, width: leftOf(doc) + widthOf(doc) - left };
  for (const pieces of piecesByLine(spans)) flow(doc, wrap(doc, pieces, setting), { left });
  doc.y += depth > 0 ? 2 : 4;
}

function drawSection(doc, { name, text }) {
  drawHeading(doc, name);
  for (const paragraph of paragraphsOf(parseRichText(text))) drawParagraph(doc, paragraph);
}

function drawTitle(doc, { productionName, title, kind, day, authorName }, stamp) {
  const overline = [productionName, kind, ...stamp].join(' · ').toUpperCase();
  write(doc, overline, { font: 'bold', size: 10, colour: ACCENT });
  write(doc, title, { font: 'bold', size: 22 });
  write(doc, [day, authorName].filter(Boolean).join(' · '), { colour: MUTED });
  doc.y += 6;
  rule(doc, INK, 1.5);
}

function drawTotals(doc, totals) {
  const top = doc.y + 14;
  const width = widthOf(doc) / 4;
  totals.forEach(({ label, value }, index) => {
    const cell = { left: leftOf(doc) + index * width, width };
    doc.y = top;
    write(doc, label, { ...cell, size: 9, colour: MUTED });
    write(doc, value, { ...cell, font: 'bold', size: 16 });
  });
}

function drawTiming(doc, { label, span, length }) {
  const width = widthOf(doc) - SPAN_WIDTH - LENGTH_WIDTH;
  const lines = wrapText(doc, label, { ...BODY, width });
  makeRoom(doc, heightOf(lines) + 8);
  rule(doc, RULE, 0.5);
  const [left, top] = [leftOf(doc) + width, doc.y + 5];
  const figure = { ...BODY, align: 'right' };
  drawOneLine(doc, span, left, top, { ...figure, width: SPAN_WIDTH, colour: MUTED });
  drawOneLine(doc, length, left + SPAN_WIDTH, top, {
    ...figure,
    width: LENGTH_WIDTH,
    font: 'bold',
  });
  doc.y = top;
  flow(doc, lines);
  doc.y += 3;
}

function drawIncident(doc, incident) {
  makeRoom(doc, 4 * BODY.size);
  const caption = incidentCaption(incident) + (incident.isConfidential ? ' · CONFIDENTIAL' : '');
  write(doc, caption, { font: 'bold', size: 9, colour: MUTED });
  write(doc, incident.text);
  doc.y += 6;
}

/** Runs isolated. Draws what `loadDocument` gives. */
export default function drawReport({ document, paper }) {
  const { productionName, title, day, totals, timings, incidents, sections } = document;
  const stamp = [
    document.isDraft && 'Draft',
    incidents.some(({ isConfidential }) => isConfidential) && 'Confidential',
  ].filter(Boolean);
  const footer = [...stamp, productionName, title, day].join(' · ');

  return renderPdf({ title, footer, paper }, (doc) => {
    drawTitle(doc, document, stamp);
    drawTotals(doc, totals);
    if (timings.length > 0) drawHeading(doc, 'Timings');
    for (const timing of timings) drawTiming(doc, timing);
    if (incidents.length > 0) drawHeading(doc, 'Incidents');
    for (const incident of incidents) drawIncident(doc, incident);
    for (const section of sections) drawSection(doc, section);
  });
}

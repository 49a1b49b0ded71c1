import { incidentCaption } from '@wingcall/rules/reports/layout.js';
import { paragraphsOf, parseRichText } from '@wingcall/rules/reports/richText.js';
import { renderPdf } from '../../services/pdfDocument.js';

const INK = '#141d33';
const MUTED = '#526078';
const ACCENT = '#6200ee';
const RULE = '#d5dae6';
const BODY_SIZE = 10.5;
const INDENT = 18;
const SPAN_WIDTH = 100;
const LENGTH_WIDTH = 70;

const leftOf = (doc) => doc.page.margins.left;
const widthOf = (doc) => doc.page.width - doc.page.margins.left - doc.page.margins.right;
const pen = (doc, font, size, colour = INK) => doc.font(font).fontSize(size).fillColor(colour);
const write = (doc, text, options) =>
  doc.text(text, leftOf(doc), doc.y, { width: widthOf(doc), lineGap: 2, ...options });

function makeRoom(doc, height) {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
}

function rule(doc, colour, weight) {
  doc.moveTo(leftOf(doc), doc.y).lineTo(leftOf(doc) + widthOf(doc), doc.y);
  doc.lineWidth(weight).stroke(colour);
}

function drawHeading(doc, title) {
  doc.y += 14;
  makeRoom(doc, 64);
  write(pen(doc, 'bold', 9.5, ACCENT), title.toUpperCase());
  doc.y += 3;
}

function fontOf({ bold, italic }) {
  if (bold) return italic ? 'boldItalic' : 'bold';
  return italic ? 'italic' : 'sans';
}

/** pdfkit loses its place at a line break inside continued text, so each line goes by itself. */
function linesOf(spans) {
  const lines = [[]];
  for (const span of spans) {
    if (span.text === '\n') lines.push([]);
    else lines.at(-1).push(span);
  }
  return lines;
}

function drawParagraph(doc, { depth, marker, spans }) {
  makeRoom(doc, 2 * BODY_SIZE);
  pen(doc, 'sans', BODY_SIZE);
  const markerX = leftOf(doc) + (depth - 1) * INDENT;
  const x = markerX + Math.max(INDENT, doc.widthOfString(`${marker} `));
  if (marker) doc.text(marker, markerX, doc.y, { lineBreak: false });
  const width = leftOf(doc) + widthOf(doc) - x;

  for (const line of linesOf(spans)) {
    doc.x = x;
    if (line.length === 0) doc.moveDown();
    line.forEach((span, index) => {
      const continued = index < line.length - 1;
      doc.font(fontOf(span)).text(span.text, { width, lineGap: 2, continued });
    });
  }
  doc.y += depth > 0 ? 2 : 4;
}

function drawSection(doc, { name, text }) {
  drawHeading(doc, name);
  for (const paragraph of paragraphsOf(parseRichText(text))) drawParagraph(doc, paragraph);
}

function drawTitle(doc, { productionName, title, kind, day, authorName }, stamp) {
  write(pen(doc, 'bold', 10, ACCENT), [productionName, kind, ...stamp].join(' · ').toUpperCase());
  write(pen(doc, 'bold', 22), title);
  write(pen(doc, 'sans', BODY_SIZE, MUTED), [day, authorName].filter(Boolean).join(' · '));
  doc.y += 6;
  rule(doc, INK, 1.5);
}

function drawTotals(doc, totals) {
  const top = doc.y + 14;
  const width = widthOf(doc) / 4;
  totals.forEach(({ label, value }, index) => {
    pen(doc, 'sans', 9, MUTED).text(label, leftOf(doc) + index * width, top, { width });
    pen(doc, 'bold', 16).text(value, { width });
  });
}

function drawTiming(doc, { label, span, length }) {
  const width = widthOf(doc) - SPAN_WIDTH - LENGTH_WIDTH;
  const height = pen(doc, 'sans', BODY_SIZE).heightOfString(label, { width }) + 10;
  makeRoom(doc, height);
  rule(doc, RULE, 0.5);
  const [x, top] = [leftOf(doc), doc.y];
  doc.text(label, x, top + 5, { width });
  doc.fillColor(MUTED).text(span, x + width, top + 5, { width: SPAN_WIDTH, align: 'right' });
  const lengthCell = { width: LENGTH_WIDTH, align: 'right' };
  pen(doc, 'bold', BODY_SIZE).text(length, x + width + SPAN_WIDTH, top + 5, lengthCell);
  doc.y = top + height;
}

function drawIncident(doc, incident) {
  makeRoom(doc, 4 * BODY_SIZE);
  const caption = incidentCaption(incident) + (incident.isConfidential ? ' · CONFIDENTIAL' : '');
  write(pen(doc, 'bold', 9, MUTED), caption);
  write(pen(doc, 'sans', BODY_SIZE), incident.text);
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

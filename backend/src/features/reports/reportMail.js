import { incidentCaption } from '@wingcall/rules/reports/layout.js';
import { parseRichText, plainText } from '@wingcall/rules/reports/richText.js';
import { html, mailPage } from '../../services/mailLayout.js';
import { linkButton, withBreaks } from '../../services/mailParts.js';

const MUTED = 'color:#526078';
const CELL = 'padding:6px 0;border-top:1px solid #e2e6ef;vertical-align:top';
const FIGURE = `${CELL};padding-left:12px;text-align:right;white-space:nowrap`;

const byline = ({ kind, authorName }) => (authorName ? `${kind} by ${authorName}` : kind);

function spanHtml({ text, bold, italic }) {
  const words = italic ? html`<em>${withBreaks(text)}</em>` : withBreaks(text);
  return bold ? html`<strong>${words}</strong>` : words;
}

function blockHtml({ spans, start, items }) {
  if (spans) return html`<p style="margin:4px 0">${spans.map(spanHtml)}</p>`;
  const entries = items.map((item) => html`<li>${item.map(blockHtml)}</li>`);
  const style = 'margin:4px 0;padding-left:24px';
  return start === null
    ? html`<ul style="${style}">
        ${entries}
      </ul>`
    : html`<ol start="${start}" style="${style}">
        ${entries}
      </ol>`;
}

const titled = (title, content) =>
  html`<h2
      style="margin:24px 0 6px;font-size:13px;letter-spacing:1px;text-transform:uppercase;color:#6200ee"
    >
      ${title}
    </h2>
    ${content}`;

const sectionHtml = ({ name, text }) => titled(name, parseRichText(text).map(blockHtml));

const totalHtml = ({ label, value }) =>
  html`<div style="display:inline-block;width:120px;margin:6px 0">
    <div style="${MUTED};font-size:13px">${label}</div>
    <div style="font-size:20px;font-weight:700">${value}</div>
  </div>`;

const timingHtml = ({ label, span, length }) =>
  html`<tr>
    <td style="${CELL}">${label}</td>
    <td style="${FIGURE};${MUTED}">${span}</td>
    <td style="${FIGURE};font-weight:700">${length}</td>
  </tr>`;

const incidentHtml = (incident) =>
  html`<div style="margin:10px 0;padding-left:12px;border-left:3px solid #ffd700">
    <div style="${MUTED};font-size:14px">${incidentCaption(incident)}</div>
    <div>${withBreaks(incident.text)}</div>
  </div>`;

function bodyHtml(document, link) {
  const { productionName, day, totals, timings, incidents, sections } = document;
  const table = html`<table style="width:100%;border-collapse:collapse;font-size:15px">
    ${timings.map(timingHtml)}
  </table>`;
  const parts = [
    html`<p style="margin:12px 0">
      <strong>${productionName}</strong><br />${day}<br /><span style="${MUTED}"
        >${byline(document)}</span
      >
    </p>`,
    totals.map(totalHtml),
    timings.length > 0 && titled('Timings', table),
    incidents.length > 0 && titled('Incidents', incidents.map(incidentHtml)),
    sections.map(sectionHtml),
    linkButton('Open in Wingcall', link),
  ];
  return html`<div style="overflow-wrap:anywhere">${parts.filter(Boolean)}</div>`;
}

function bodyText(document, link) {
  const { productionName, title, day, totals, timings, incidents, sections } = document;
  const under = (heading, lines) =>
    lines.length > 0 && [heading.toUpperCase(), ...lines].join('\n');
  const sectionText = ({ name, text }) => under(name, [plainText(parseRichText(text))]);
  const timingText = ({ label, span, length }) =>
    `${label}: ${[span, length].filter(Boolean).join(', ')}`;
  const incidentText = (incident) => `${incidentCaption(incident)}: ${incident.text}`;
  const parts = [
    `${title}\n${productionName} · ${day}\n${byline(document)}`,
    totals.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    under('Timings', timings.map(timingText)),
    under('Incidents', incidents.map(incidentText)),
    ...sections.map(sectionText),
    `Open in Wingcall: ${link}`,
  ];
  return parts.filter(Boolean).join('\n\n');
}

/** The mail for what `loadDocument` gives. */
export const reportMail = (document, link) => ({
  subject: `${document.productionName} report: ${document.title}, ${document.day}`,
  text: bodyText(document, link),
  html: mailPage({ heading: document.title, body: bodyHtml(document, link) }),
});

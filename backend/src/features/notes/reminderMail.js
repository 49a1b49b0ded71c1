import { html, mailPage } from '../../services/mailLayout.js';
import { linkButton, withBreaks } from '../../services/mailParts.js';

const MOST_SHOWN = 50;

const captionOf = ({ author, cue, beat }) =>
  [author && `From ${author}`, cue, beat].filter(Boolean).join(' · ');

const entryText = (entry) =>
  [captionOf(entry), entry.quote && `“${entry.quote}”`, entry.text].filter(Boolean).join('\n');

const quoteHtml = (quote) =>
  html`<div style="font-family:Georgia,serif;font-style:italic">“${quote}”</div>`;

const entryHtml = (entry) =>
  html`<div
    style="margin:16px 0;padding-left:14px;border-left:3px solid #6200ee;overflow-wrap:anywhere"
  >
    <div style="color:#526078;font-size:14px">${captionOf(entry)}</div>
    ${entry.quote && quoteHtml(entry.quote)}
    <div>${withBreaks(entry.text)}</div>
  </div>`;

/** One mail for a person's unread notes, each `{ author, cue, beat, quote, text }`. */
export function reminderMail(production, entries, link) {
  const heading = entries.length === 1 ? 'A note for you' : `${entries.length} notes for you`;
  const shown = entries.slice(0, MOST_SHOWN);
  const rest = entries.length > MOST_SHOWN ? `And ${entries.length - MOST_SHOWN} more.` : '';
  const subject = `${production.name}: ${heading.toLowerCase()}`;
  return {
    subject,
    text: [subject, ...shown.map(entryText), rest, `Open your notes: ${link}`]
      .filter(Boolean)
      .join('\n\n'),
    html: mailPage({
      heading,
      body: html`<p style="color:#526078">${production.name}</p>
        ${shown.map(entryHtml)} ${rest && html`<p>${rest}</p>`}
        ${linkButton('Open your notes', link)}`,
    }),
  };
}

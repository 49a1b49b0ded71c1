import { callLines, callWhen } from '@wingcall/rules/company/callWording.js';
import { zoneName } from '@wingcall/rules/zones.js';
import { html, mailPage } from '../../services/mailLayout.js';
import { linkButton, withBreaks } from '../../services/mailParts.js';

const KINDS = {
  new: { name: 'New call', several: 'new calls', colour: '#6200ee' },
  changed: { name: 'Call changed', several: 'calls changed', colour: '#9a5b00' },
  cancelled: { name: 'Call cancelled', several: 'calls cancelled', colour: '#b3261e' },
  released: { name: 'No longer called', several: 'calls no longer need you', colour: '#475569' },
};
const MOST_IN_A_PUSH = 3;
const MOST_IN_A_MAIL = 60;

const detailsOf = ({ now, was }) => now ?? was;
const headingOf = (item) => `${KINDS[item.kind].name}: ${detailsOf(item).title}`;
const andMore = (news, shown) => (news.length > shown ? `And ${news.length - shown} more.` : '');

/** The title is in the heading, so it gets a line only when it changed. */
const linesOf = (item, zone) =>
  callLines(detailsOf(item), item.was, zone).filter(({ label, was }) => label !== 'What' || was);

const withEarlier = ({ value, was }) => (was ? `${value || 'None'} (was ${was})` : value);

function headlineOf(news) {
  if (news.length === 1) return headingOf(news[0]);
  const isOneKind = news.every(({ kind }) => kind === news[0].kind);
  return `${news.length} ${isOneKind ? KINDS[news[0].kind].several : 'changes to your calls'}`;
}

function linkOf(production, news) {
  const [{ callId, now }] = news;
  return `/p/${production.id}/${news.length === 1 && now ? `calls/${callId}` : 'company/calls'}`;
}

/** `news` is a person's `{ callId, kind, was?, now? }` items, in time order. */
export function callPush(production, news) {
  const zone = production.timeZone;
  const [first] = news;
  const inFull = [
    ...linesOf(first, zone)
      .filter(({ label }) => label !== 'Note')
      .map(withEarlier),
    first.kind === 'changed' && first.was.note !== first.now.note && 'The note has changed.',
  ];
  const whenOf = (item) => linesOf(item, zone).find(({ label }) => label === 'When');
  const inBrief = [
    ...news
      .slice(0, MOST_IN_A_PUSH)
      .map((item) => `${headingOf(item)}, ${withEarlier(whenOf(item))}`),
    andMore(news, MOST_IN_A_PUSH),
  ];
  const lines = [
    ...(news.length === 1 ? inFull : inBrief),
    `${production.name}, ${zoneName(zone)}`,
  ];
  return {
    title: headlineOf(news),
    body: lines.filter(Boolean).join('\n'),
    link: linkOf(production, news),
  };
}

const lineHtml = ({ label, value, was }) =>
  html`<tr>
    <td style="white-space:nowrap;padding:2px 12px 2px 0;vertical-align:top;color:#475569">
      ${label}
    </td>
    <td style="padding:2px 0">
      <div style="font-weight:${was ? 700 : 400}">${withBreaks(value || 'None')}</div>
      ${was && html`<div style="color:#475569;font-size:14px">was <s>${withBreaks(was)}</s></div>`}
    </td>
  </tr>`;

function itemHtml({ item, lines }) {
  const { name, colour } = KINDS[item.kind];
  return html`<div style="margin:16px 0;padding-left:14px;border-left:4px solid ${colour}">
    <div style="color:${colour};font-size:13px;font-weight:700">${name}</div>
    <h2 style="margin:0 0 4px;font-size:18px">${detailsOf(item).title}</h2>
    <table role="presentation" style="border-collapse:collapse">
      ${lines.map(lineHtml)}
    </table>
  </div>`;
}

// Indenting keeps a note's own lines from passing for another call's.
const lineText = (line) => `  ${line.label}: ${withEarlier(line).replaceAll('\n', '\n    ')}`;
const itemText = ({ item, lines }) => [headingOf(item), ...lines.map(lineText)].join('\n');

/** A mail that had to be retried can arrive after a newer one, so each says when it was true. */
export function callMail(production, news, { appUrl, asOf }) {
  const zone = production.timeZone;
  const shown = news.slice(0, MOST_IN_A_MAIL).map((item) => ({ item, lines: linesOf(item, zone) }));
  const link = appUrl + linkOf(production, news);
  const action = news.some(({ now }) => now) ? 'Confirm in Wingcall' : 'See your calls';
  const standing = `As of ${callWhen({ at: asOf }, zone)}. Times are in ${zoneName(zone)}.`;
  const closing = `${andMore(news, MOST_IN_A_MAIL)} ${standing}`.trim();

  const body = html`<div style="word-break:break-word">${shown.map(itemHtml)}</div>
    <p style="color:#475569;font-size:14px">${closing}</p>
    ${linkButton(action, link)}`;
  return {
    subject: `${headlineOf(news)} · ${production.name}`,
    text: `${[...shown.map(itemText), closing, `${action}: ${link}`].join('\n\n')}\n`,
    html: mailPage({ heading: `Your calls for ${production.name}`, body }),
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { html } from '@wingcall/backend/src/services/mailLayout.js';

const MOST_SHOWN = 50;

const showMail = (mail, index) => html`
  <details ${index === 0 ? 'open' : ''}>
    <summary>
      <b>${mail.subject}</b> to ${mail.recipients.join(', ')}, ${mail.date.toLocaleTimeString()}
    </summary>
    ${mail.html ? html`<iframe sandbox title="HTML part" srcdoc="${mail.html}"></iframe>` : ''}
    <pre>${mail.text}</pre>
  </details>
`;

const showInbox = (mails) =>
  html`<!doctype html>
    <html lang="en">
      <title>Wingcall mail</title>
      <style>
        body {
          max-width: 720px;
          margin: 32px auto;
          padding: 0 16px;
          background: #0a0e17;
          color: #fff;
          font: 16px system-ui;
        }
        h1 {
          color: #ffd700;
        }
        details {
          margin: 8px 0;
          padding: 16px;
          border-radius: 16px;
          background: #1e293b;
        }
        iframe {
          width: 100%;
          height: 380px;
          margin-top: 16px;
          border: 0;
        }
        pre {
          white-space: pre-wrap;
        }
      </style>
      <h1>Mail</h1>
      <p>Everything that the development server has sent, newest first. Reload for more.</p>
      ${mails.slice(-MOST_SHOWN).reverse().map(showMail)}
    </html>`;

/** Shows caught mail, on loopback only, since it holds sign-in codes. */
export async function startMailPage(mails, port) {
  const server = createServer((request, response) => {
    response
      .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
      .end(String(showInbox(mails)));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

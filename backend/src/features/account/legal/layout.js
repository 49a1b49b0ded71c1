import { LEGAL_PAGES } from '@wingcall/rules/account/legalPages.js';
import { html } from '../../../services/mailLayout.js';

export const bullets = (items) =>
  html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;

const STYLE = html`<style>
  body {
    max-width: 680px;
    margin: auto;
    padding: 16px 20px 48px;
    background: #0a0e17;
    color: #cbd5e1;
    font:
      16px/1.6 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 8px 0 24px;
    padding-bottom: 12px;
    border-bottom: 2px solid #ffd7004d;
    color: #ffd700;
    line-height: 1.2;
  }
  h2 {
    margin: 32px 0 8px;
    color: #fff;
    font-size: 20px;
  }
  li {
    margin: 6px 0;
  }
  a {
    color: #b388ff;
  }
  header a,
  nav a {
    display: inline-block;
    margin-right: 20px;
    padding: 10px 0;
  }
  nav {
    margin-top: 32px;
    border-top: 1px solid #ffffff1a;
  }
</style>`;

/** A public page. It needs no script and no sign-in, as the app stores require. */
export const legalPage = ({ title, body }, { appUrl, operatorContact }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <link rel="icon" href="/favicon.png" />
        <title>${title} · Wingcall</title>
        ${STYLE}
      </head>
      <body>
        <header><a href="${appUrl}">Wingcall</a></header>
        <main>
          <h1>${title}</h1>
          ${body}
          <h2>Contact</h2>
          <p>The operator of this server can be reached at ${operatorContact}.</p>
        </main>
        <nav>
          ${Object.values(LEGAL_PAGES).map((page) => html`<a href="${page.path}">${page.title}</a>`)}
        </nav>
      </body>
    </html>`.toString();

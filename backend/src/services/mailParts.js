import { html } from './mailLayout.js';

/** Typed line breaks, which mail programs would otherwise run together. */
export const withBreaks = (text) =>
  text.split('\n').map((line, index) => (index > 0 ? html`<br />${line}` : line));

export const linkButton = (label, link) =>
  html`<p style="margin:24px 0 0">
    <a
      href="${link}"
      style="display:inline-block;padding:12px 24px;border-radius:24px;background:#6200ee;color:#fff;font-weight:700;text-decoration:none"
      >${label}</a
    >
  </p>`;

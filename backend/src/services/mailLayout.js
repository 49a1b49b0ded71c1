const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value, except markup made by the tag itself. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(render)));

/** The frame around every HTML mail. */
export const mailPage = ({ heading, body }) =>
  html`<!doctype html>
    <html lang="en">
      <body
        style="margin:0;padding:24px 12px;background:#f1f3f8;font:16px/1.5 system-ui,sans-serif"
      >
        <div style="max-width:560px;margin:auto;background:#fff;border-radius:16px;overflow:hidden">
          <div style="background:#0a0e17;padding:20px 28px">
            <div style="color:#94a3b8;font-size:13px;letter-spacing:2px">WINGCALL</div>
            <h1 style="color:#ffd700;font-size:22px;margin:4px 0 0">${heading}</h1>
          </div>
          <div style="padding:12px 28px 24px;color:#141d33">${body}</div>
        </div>
      </body>
    </html>`.toString();

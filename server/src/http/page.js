import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value || value === 0 ? escapeHtml(value) : '';
}

/** Template tag that escapes every value except nested `html`. Joins arrays, and omits false, null and undefined. */
export const html = (parts, ...values) => new Markup(String.raw({ raw: parts }, ...values.map(renderValue)));

const STYLE = new Markup(`<style>${readFileSync(new URL('page.css', import.meta.url), 'utf8')}</style>`);

/**
 * Sends a public HTML page styled by page.css, which defines the classes that `body` can use.
 * @param {import('express').Response} response
 * @param {{ title: string, body: Markup, head?: Markup, status?: number }} page
 */
export function sendPage(response, { title, body, head, status = 200 }) {
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Pinfolk</title>
        ${head} ${STYLE}
      </head>
      <body>
        <header>Pinfolk</header>
        <main>${body}</main>
        <footer>The people, events and businesses near you.</footer>
      </body>
    </html>`;
  response.status(status).type('html').send(page.text);
}

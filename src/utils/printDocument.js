import { html } from './html';

/** Android reads the margin from the `@page` rule; on iOS the printer adapter passes it. */
export const PAGE_MARGIN_POINTS = 36;

// prettier-ignore
const BASE_STYLES = html`<style>
  @page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.3 Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  h1, h2, h3 { break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { text-align: left; vertical-align: top; }
  tr, li, svg { break-inside: avoid; }
  @media screen { body { max-width: 8.5in; margin: auto; padding: ${PAGE_MARGIN_POINTS}pt; } }
</style>`;

/**
 * Returns the source of a black-and-white US Letter document that can load nothing.
 * @param styles an `html` result that holds a `<style>` element
 * @param body an `html` result
 */
export function renderPrintDocument({ title, styles, body }) {
  return String(
    html`<!DOCTYPE html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; style-src 'unsafe-inline'"
          />
          <title>${title}</title>
          ${BASE_STYLES} ${styles}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}

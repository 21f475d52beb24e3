import { html } from '../html';

// prettier-ignore
export const SUMMARY_STYLES = html`<style>
  @page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt Helvetica, Arial, sans-serif; } }
  body { font-size: 9pt; line-height: 1.22; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 12pt; padding-bottom: 4pt; border-bottom: 1.5pt solid; }
  footer { margin-top: 4pt; }
  h1 { font: bold 16pt/1.15 Georgia, serif; }
  h2 { margin: 6pt 0 1pt; font-size: 10pt; }
  h2 small { margin-left: 4pt; font-size: 9pt; font-weight: normal; font-style: italic; }
  h3 { font-size: 8.5pt; }
  ol { padding-left: 17pt; }
  sub { line-height: 0; }
  table { margin-top: 6pt; }
  th, td { padding: 0.5pt 6pt 0.5pt 0; border-bottom: 0.5pt solid #bbb; }
  thead th { border-bottom: 1pt solid; vertical-align: bottom; }
  thead th:first-child { font-size: 10pt; }
  .origin { flex: none; text-align: right; }
  .facts { display: grid; grid-template-columns: 1fr 1fr 1.3fr 1.1fr; margin: 6pt 0 3pt; border: solid; border-width: 0.75pt 0 0 0.75pt; }
  .facts > div { padding: 3pt 5pt; border: solid; border-width: 0 0.75pt 0.75pt 0; }
  .value { line-height: 15pt; }
  .value b { font-size: 13pt; line-height: 1; }
  .detail { font-size: 8pt; white-space: pre-line; }
  .readings th { padding-right: 14pt; white-space: nowrap; }
  .count { width: 1%; padding: 0.5pt 0 0.5pt 12pt; text-align: right; white-space: nowrap; }

  svg { display: block; width: 100%; border-bottom: 0.75pt solid; font-size: 9.5px; text-anchor: middle; }
  .start { text-anchor: start; }
  .end { text-anchor: end; }
  .strong, .title { font-weight: bold; }
  .title { font-size: 11.5px; }
  line, circle, .bar { stroke: #000; stroke-width: 0.8; }
  .grid { stroke: #bbb; stroke-width: 0.5; }
  .threshold { stroke-dasharray: 3 2; }
  .stripe { fill: #f2f2f2; }
  .bar.green, .roomAir { fill: #fff; }
  .bar.yellow { fill: #999; }
  .bar.rescue { fill: #555; stroke: none; }

  .details { break-before: page; }
  .details h2, .log { margin-top: 10pt; }
  .details > :first-child { margin-top: 0; }
  .log { font-size: 8.5pt; }
  .log th, .log td { padding: 3pt 0; }
  .log .date { padding-right: 8pt; white-space: nowrap; }
  .log td { width: 100%; }
  .entry { display: flex; gap: 8pt; break-inside: avoid; }
  .label { flex: none; display: flex; justify-content: space-between; width: 100pt; }
  .text { white-space: pre-wrap; }
</style>`;

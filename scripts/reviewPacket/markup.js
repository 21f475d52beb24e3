import { html } from '../../src/utils/html';

export function renderBulletList(items) {
  return html`<ul>
    ${items.map(item => html`<li>${item}</li>`)}
  </ul>`;
}

export function renderNumberedList(items) {
  return html`<ol>
    ${items.map(item => html`<li>${item}</li>`)}
  </ol>`;
}

export function renderSection(title, content) {
  return html`<h2>${title}</h2>
    <div>${content}</div>`;
}

/** Each of `rows` is an array of cells. The first cell is the row's header. */
export function renderTable(rows) {
  const renderRow = ([header, ...cells]) =>
    html`<tr>
      <th>${header}</th>
      ${cells.map(cell => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    ${rows.map(renderRow)}
  </table>`;
}

/** Appends `sourceIds` to `text`; the item's source list resolves them. */
export function renderCitedText(text, sourceIds) {
  return html`${text} <small>[${sourceIds.join(', ')}]</small>`;
}

export function renderColumns(content) {
  return html`<div class="columns">${content}</div>`;
}

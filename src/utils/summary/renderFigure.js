import dayjs from 'dayjs';
import { NONE_RECORDED, OXYGEN_USE_LABELS } from '../../content/summary';
import { getDayOfMonth } from '../../domain/dates';
import { html } from '../html';
import { layoutFigure } from './layoutFigure';

const LABEL_WIDTH = 135;
const PLOT_WIDTH = 585;
const ROW_HEIGHT = 10;
const DATE_AXIS_HEIGHT = 14;
const PANEL_PADDING = 3;
const BAR_WIDTH = 11;

function renderDateAxis({ days }, { getX, dayWidth }, height) {
  const months = new Set(days.map(day => day.localDate.slice(0, 7)));
  const monthNames = [...months].map(month =>
    dayjs(`${month}-01`).format('MMM'),
  );
  const y = DATE_AXIS_HEIGHT - PANEL_PADDING;
  return [
    html`<text class="end strong" x="-4" y="${y}"
      >${monthNames.join('–')}</text
    >`,
    days.map(({ localDate }, index) => [
      index % 2 === 0 &&
        html`<rect
          class="stripe"
          x="${index * dayWidth}"
          width="${dayWidth}"
          height="${height}"
        />`,
      html`<text x="${getX(index)}" y="${y}"
        >${getDayOfMonth(localDate)}</text
      >`,
    ]),
  ];
}

function renderPoint({ x, y, category }) {
  return html`<circle class="${category}" cx="${x}" cy="${y}" r="2.8" />`;
}

function renderPlot({ ticks, bars, points }) {
  return [
    ticks.map(
      ({ label, y, isThreshold }) =>
        html`<line
            class="${isThreshold ? 'threshold' : 'grid'}"
            x2="${PLOT_WIDTH}"
            y1="${y}"
            y2="${y}"
          />
          <text class="end" x="-4" y="${y}" dy="3">${label}</text>`,
    ),
    bars.map(
      ({ x, y, height, value, category }) =>
        html`<rect
            class="bar ${category}"
            x="${x - BAR_WIDTH / 2}"
            y="${y}"
            width="${BAR_WIDTH}"
            height="${height}"
          />
          <text x="${x}" y="${y}" dy="-2">${value}</text>`,
    ),
    points.map(renderPoint),
  ];
}

function renderOxygenLegend() {
  return Object.entries(OXYGEN_USE_LABELS).map(([category, label], index) => {
    const y = ROW_HEIGHT * (3.4 + index * 1.2);
    return html`${renderPoint({ x: 4, y, category })}
      <text class="start" x="11" y="${y}" dy="3">${label}</text>`;
  });
}

function renderZoneLegend() {
  return html`<rect class="bar yellow" x="1" y="28" width="7" height="7" />
    <text class="start" x="11" y="35">Yellow</text>
    <rect class="bar red" x="45" y="28" width="7" height="7" />
    <text class="start" x="55" y="35">Red zone</text>`;
}

const LEGEND_RENDERERS = {
  breathlessness: renderZoneLegend,
  spo2: renderOxygenLegend,
};

function renderPanel(panel, top) {
  return html`<g transform="translate(0 ${top + PANEL_PADDING})">
    <line
      x1="${-LABEL_WIDTH}"
      x2="${PLOT_WIDTH}"
      y1="${-PANEL_PADDING}"
      y2="${-PANEL_PADDING}"
    />
    <g transform="translate(${-LABEL_WIDTH} 0)">
      <text class="start title" y="11">${panel.title}</text>
      <text class="start" y="23">${panel.caption}</text>
      ${!panel.isEmpty && LEGEND_RENDERERS[panel.id]?.()}
    </g>
    ${
      panel.isEmpty
        ? html`<text
            class="title"
            x="${PLOT_WIDTH / 2}"
            y="${panel.height / 2}"
            dy="4"
            >${NONE_RECORDED}</text
          >`
        : renderPlot(panel)
    }
  </g>`;
}

/** The four panels under one date axis, as an inline SVG. */
export function renderFigure(summary) {
  const figure = layoutFigure(summary, {
    width: PLOT_WIDTH,
    rowHeight: ROW_HEIGHT,
  });
  const panelElements = [];
  let height = DATE_AXIS_HEIGHT;
  for (const panel of figure.panels) {
    panelElements.push(renderPanel(panel, height));
    height += panel.height + 2 * PANEL_PADDING;
  }
  return html`<svg
    role="img"
    aria-label="Breathlessness, oxygen level, rescue uses and mucus by day"
    viewBox="${-LABEL_WIDTH} 0 ${LABEL_WIDTH + PLOT_WIDTH} ${height}"
  >
    ${renderDateAxis(summary, figure, height)} ${panelElements}
  </svg>`;
}

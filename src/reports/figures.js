import { gradeOf, percent } from '#domain/inspections/scores';
import { plotTrend } from '#utils/scoreLine';
import { markup } from './markup.js';

const WIDTH = 700;

export const score = (value) =>
  markup`<strong class="${gradeOf(value)}">${percent(value)}</strong>`;

/** A line of large `{ label, value, note }`: what a reader should take from the page. */
export const headlines = (all) =>
  markup`<div class="block headlines">${all.map(
    ({ label, value, note }) =>
      markup`<div><small>${label}</small><b>${value}</b><small>${note}</small></div>`,
  )}</div>`;

/** The blocks of a table whose first column takes the room that is left. Headings stay with a row. */
export const table = (headings, rows) => {
  const line = (cells, kind) =>
    markup`<div class="block columns ${kind}">${cells.map((cell) => markup`<div>${cell}</div>`)}</div>`;
  const [first, ...others] = rows.map((cells) => line(cells));
  return first
    ? [markup`<div class="block">${line(headings, 'headings')}${first}</div>`, ...others]
    : [];
};

/** A score line. One point is no trend, and gives no block. */
export const trendChart = (t, points, height) => {
  if (points.length < 2) return [];
  const { rules, path, dots } = plotTrend(points, {
    width: WIDTH,
    height,
    locale: t('common:locale'),
  });
  const rule = ({ x, y, score: value }) =>
    markup`<line x1="${x}" x2="${WIDTH}" y1="${y}" y2="${y}"/><text x="${x - 8}" y="${y + 4}" text-anchor="end">${value}</text>`;
  const dot = ({ x, y, score: value, ...labels }) =>
    markup`<circle class="${gradeOf(value)}" cx="${x}" cy="${y}" r="4.5"/><text class="value" x="${x}" y="${y - 10}" text-anchor="middle">${labels.value}</text><text x="${x}" y="${height - 5}" text-anchor="middle">${labels.date}</text>`;
  return [
    markup`<svg class="block trend" viewBox="0 0 ${WIDTH} ${height}">${rules.map(rule)}<path d="${path}"/>${dots.map(dot)}</svg>`,
  ];
};

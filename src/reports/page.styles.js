import { schemes } from '#themes/tokens';
import { markup } from './markup.js';

const { colors, tones } = schemes.light;

const asCssText = (text) =>
  text.replace(/[^\p{L}\p{N} ]/gu, (mark) => `\\${mark.codePointAt(0).toString(16)} `);

const MARGIN_TYPE = `font: 8.5pt -apple-system, Roboto, sans-serif; color: ${colors.quiet};`;

// Colour is in text and rules, not fills, because printers and iOS may leave backgrounds out.
export const stylesWith = (footer) => markup`
  @page {
    margin: 0.6in;
    @bottom-left { content: "${asCssText(footer)}"; ${MARGIN_TYPE} }
    @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${MARGIN_TYPE} }
  }
  body { margin: 0; font: 10.5pt/1.35 -apple-system, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header, .lead, h2, h3 { display: flex; justify-content: space-between; align-items: baseline; column-gap: 16pt; }
  header { padding-bottom: 8pt; border-bottom: 3pt solid ${colors.gold}; }
  header strong { font-size: 15pt; color: ${colors.primary}; }
  h1 { margin: 14pt 0 2pt; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 0; padding: 15pt 0 4pt; font-size: 12.5pt; color: ${colors.primary}; }
  h3 { margin: 0; padding: 7pt 0 2pt; font-size: inherit; border-bottom: 1pt solid ${colors.outline}; }
  small, dt, header span { font-size: 9pt; font-weight: 400; color: ${colors.quiet}; }
  header span, h2 small, h3 small, .row small { white-space: nowrap; }
  .lead { flex-wrap: wrap; margin: 0; }
  .done { font-weight: 600; color: ${tones.green.text}; }
  .block { break-inside: avoid; }

  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 16pt; margin: 12pt 0 0; padding: 10pt 12pt; border: 1pt solid ${colors.border}; border-radius: 8pt; }
  h2 + dl { margin-top: 2pt; }
  dd { margin: 0; font-weight: 500; }
  dd small { display: block; }

  .row { display: flex; gap: 18pt; border-bottom: 1pt solid ${colors.border}; }
  .row > div { display: flex; flex: 1 1 0; align-items: baseline; gap: 5pt; min-width: 0; padding: 3pt 0; }
  .mark { flex: none; width: 11pt; }
  .end { margin-left: auto; }

  .words { margin: 4pt 0; white-space: pre-line; }
  .new-page { break-before: page; }
  .good { color: ${tones.green.text}; fill: ${tones.green.solid}; }
  .fair { color: ${tones.amber.text}; fill: ${tones.amber.solid}; }
  .poor { color: ${tones.red.text}; fill: ${tones.red.solid}; }

  .headlines { display: flex; gap: 10pt; margin-top: 12pt; }
  .headlines > div { flex: 1 1 0; padding: 9pt 12pt; border: 1pt solid ${colors.border}; border-radius: 8pt; }
  .headlines b { display: block; font-size: 21pt; color: ${colors.primary}; }
  .headlines small { display: block; }

  .columns { display: flex; align-items: baseline; gap: 6pt; padding: 2.5pt 0; font-size: 10pt; border-bottom: 1pt solid ${colors.border}; }
  .columns > div { flex: 0 0 72pt; text-align: right; }
  .columns > div:first-child { flex: 1 1 0; text-align: left; }
  .headings { padding-top: 6pt; font-size: 8.5pt; color: ${colors.quiet}; border-color: ${colors.outline}; }

  .trend { display: block; width: 100%; }
  .trend line { stroke: ${colors.border}; }
  .trend text { font-size: 11.5px; fill: ${colors.quiet}; }
  .trend .value { font-weight: 600; fill: ${colors.text}; paint-order: stroke; stroke: ${colors.card}; stroke-width: 4px; }
  svg path { fill: none; stroke: ${colors.primary}; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }

  .signature { display: flex; align-items: flex-end; gap: 18pt; }
  .signature svg { flex: none; width: 130pt; height: 65pt; border-bottom: 1pt solid ${colors.outline}; }
  .signature path { stroke-width: 5; }
  .signature div > * { display: block; }
  .changed { display: block; font-size: 8.5pt; font-weight: 600; font-style: italic; color: ${tones.amber.text}; }

  .photos { display: flex; gap: 7pt; padding: 3pt 0 5pt; }
  figure { flex: 1 1 0; min-width: 0; margin: 0; }
  img { display: block; width: 100%; border-radius: 5pt; object-fit: contain; }
  figcaption { margin-top: 3pt; font-size: 9pt; }
  figcaption strong:not(:empty) + small { margin-left: 4pt; }
`;

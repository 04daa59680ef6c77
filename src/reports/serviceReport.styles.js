import { schemes } from '#themes/tokens';
import { markup } from './markup.js';

const { colors, tones } = schemes.light;

// Colour is in text and rules, not fills, because printers and iOS may leave backgrounds out.
export const styles = markup`
  @page { margin: 0.6in; }
  body { margin: 0; font: 11pt/1.4 -apple-system, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; padding-bottom: 8pt; border-bottom: 3pt solid ${colors.gold}; }
  header strong { font-size: 15pt; color: ${colors.primary}; }
  header span { white-space: nowrap; }
  h1 { margin: 16pt 0 2pt; font-size: 21pt; line-height: 1.2; }
  h2 { margin: 18pt 0 6pt; font-size: 12pt; color: ${colors.primary}; break-after: avoid; }
  p { margin: 0; }
  small, dt, header span { font-size: 9.5pt; font-weight: 400; color: ${colors.quiet}; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 10pt 16pt; margin: 14pt 0 0; padding: 12pt; border: 1pt solid ${colors.border}; border-radius: 8pt; }
  dd { margin: 0; font-weight: 500; }
  table { width: 100%; border-collapse: collapse; }
  tr, figure { break-inside: avoid; }
  td { padding: 3.5pt 0; border-bottom: 1pt solid ${colors.border}; vertical-align: baseline; }
  td:first-child { width: 18pt; }
  td:last-child { padding-left: 12pt; text-align: right; white-space: nowrap; }
  .done { font-weight: 600; color: ${tones.green.text}; }
  figure { display: inline-block; vertical-align: top; width: 48.5%; margin: 0 0 10pt; }
  figure:nth-of-type(odd) { margin-right: 3%; }
  img, .absent { display: flex; box-sizing: border-box; width: 100%; height: 2.65in; border: 1pt solid ${colors.border}; border-radius: 6pt; object-fit: contain; }
  .absent { align-items: center; justify-content: center; color: ${colors.quiet}; }
  figcaption { margin-top: 3pt; font-size: 10pt; }
`;

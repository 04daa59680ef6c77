import { markup } from './markup.js';
import { stylesWith } from './page.styles.js';

/*
 * A report is a run of short blocks, and a page may end after any of them. So no page is left half
 * empty, even by a print engine that knows only "do not break inside this".
 */

const headed = (heading, [first, ...others]) =>
  first ? [markup`<div class="block">${heading}${first}</div>`, ...others] : [];

/** Blocks under a heading, which stays with the first of them. With no blocks there is no heading. */
export const section = ({ title, note }, blocks) =>
  headed(markup`<h2><span>${title}</span><small>${note}</small></h2>`, blocks);

/** The same, within a section. */
export const subsection = ({ title, note }, blocks) =>
  headed(markup`<h3><strong>${title}</strong><small>${note}</small></h3>`, blocks);

/** Blocks that stay on one page if there are at `most` so many, so that none loses its heading. */
export const together = (most, blocks) =>
  blocks.length <= most ? [markup`<div class="block">${blocks}</div>`] : blocks;

export const NEW_PAGE = markup`<div class="new-page"></div>`;

/** A ruled block of cells that share the page's width evenly. */
export const row = (cells) =>
  markup`<div class="block row">${cells.map((cell) => markup`<div>${cell}</div>`)}</div>`;

/** A box of `{ label, value, note }`, three to a line. One with no value is left out. */
export const facts = (all) =>
  markup`<dl class="block">${all
    .filter(({ value }) => value)
    .map(
      ({ label, value, note }) =>
        markup`<div><dt>${label}</dt><dd>${value}<small>${note}</small></dd></div>`,
    )}</dl>`;

/** The HTML of a report, on the company's letterhead. `name` says what kind it is. */
export const reportPage = ({ t, company, name, title, status, zone }, blocks) =>
  markup`<!doctype html>
    <html lang="${t('common:locale')}"><head><meta charset="utf-8"><title>${name}</title><style>${stylesWith([title, name].filter(Boolean).join(' · '))}</style></head><body>
    <header><strong>${company.name}</strong><span>${name}</span></header>
    <h1>${title}</h1>
    <p class="lead"><span class="done">${status}</span><small>${zone && t('reports:timesIn', { zone })}</small></p>
    ${blocks}
    </body></html>`.text;

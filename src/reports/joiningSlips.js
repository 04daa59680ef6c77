import { groupedCode, joiningLinkOf } from '#domain/people/joining';
import { schemes } from '#themes/tokens';
import { qrOf } from '#utils/qr';
import { markup } from './markup.js';

const { colors } = schemes.light;

const styles = markup`
  @page { margin: 0.6in; }
  body { margin: 0; font: 10.5pt/1.35 -apple-system, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  section { display: flex; align-items: center; gap: 14pt; padding: 8pt 0; border-bottom: 1pt dashed ${colors.outline}; break-inside: avoid; }
  svg { flex: none; width: 1.6in; height: 1.6in; }
  h2 { margin: 0 0 4pt; font-size: 14pt; color: ${colors.primary}; }
  p { margin: 2pt 0; }
  code { font: 700 13pt Menlo, monospace; }
  small { font-size: 9.5pt; color: ${colors.quiet}; }
`;

const slip = ({ t, name, until, ...joining }, company) => {
  const { size, path } = qrOf(joiningLinkOf(joining));
  return markup`<section lang="${t('locale')}">
    <svg viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>
    <div><small>${company.name}</small><h2>${name}</h2>
    <p>${t('account:username')}: <code>${joining.username}</code></p>
    <p>${t('auth:join.code')}: <code>${groupedCode(joining.code)}</code></p>
    <p><small>${t('joining:steps')} ${t('joining:goodUntil', { until })}</small></p></div>
  </section>`;
};

/** Slips to cut apart and hand out. Each is `{ t, name, username, code, until }`, in its person's language. */
export const joiningSlips = (slips, company) =>
  markup`<!doctype html><html><head><meta charset="utf-8"><style>${styles}</style></head>
    <body>${slips.map((each) => slip(each, company))}</body></html>`.text;

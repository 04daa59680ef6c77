import { PAD, changesSince } from '#domain/signatures/signature';
import { describeChangesSince } from '#i18n/describeResults';
import { markup } from './markup.js';
import { section } from './page.js';

/** A report's signature `part`, and `markOf(id)`, which goes beside whatever may have changed since. */
export const signingOf = ({ t, format }, signature, fingerprints) => {
  const changes = changesSince(signature, fingerprints);
  const block =
    signature &&
    markup`<div class="block signature">
      <svg viewBox="0 0 ${PAD.width} ${PAD.height}"><path d="${signature.drawing}"/></svg>
      <div><strong>${signature.name}</strong>
      <small>${t('signature:signedAt', { when: format.moment(signature.signed_at) })}</small>
      <span class="changed">${describeChangesSince(t, changes)}</span></div></div>`;
  return {
    markOf: (id) =>
      changes.ids.includes(id) && markup` <span class="changed">${t('signature:mark')}</span>`,
    part: section({ title: t('signature:title') }, block ? [block] : []),
  };
};

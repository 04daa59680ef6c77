// Matched by code point, so a whole pair is not in this range.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Half of an emoji, which a cut or a paste can leave, is text that Firestore cannot store. */
export const wellFormed = (text) => text.replace(LONE_SURROGATES, '\ufffd');

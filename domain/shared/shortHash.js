const PRIME = 2 ** 40 - 87;

/** Up to eight letters and digits that stand for a text in an id. It keeps no secret. */
export const shortHash = (text) =>
  [...text].reduce((hash, letter) => (hash * 8191 + letter.codePointAt(0)) % PRIME, 7).toString(36);

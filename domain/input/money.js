export const MAX_AMOUNT = 1e9;

const SPELLINGS = [
  { pattern: /^-?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/, group: /,/g },
  { pattern: /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/, group: /\./g },
];

// "1.250" is a thousand and more to some people, and has a third decimal to others.
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Reads an amount as people type it. `value` is null for a blank and NaN when it is unreadable. */
export const readAmount = (typed) => {
  if (!typed.trim()) return { value: null };
  const bare = typed.replace(/[\s$€£]/g, '');
  if (AMBIGUOUS.test(bare)) return { value: NaN, ambiguous: true };
  const spelling = /\d/.test(bare) && SPELLINGS.find(({ pattern }) => pattern.test(bare));
  return { value: spelling ? Number(bare.replace(spelling.group, '').replace(',', '.')) : NaN };
};

const roundToCents = (value) => Math.round(value * 100) / 100;

export const hasWholeCents = (value) => roundToCents(value) === value;

export const sumAmounts = (amounts) =>
  amounts.reduce((cents, value) => cents + Math.round((value ?? 0) * 100), 0) / 100;

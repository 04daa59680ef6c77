const LONG_WORD = 8;

// In "Room 12", "Wing B" or "Phase II", one character makes it another place.
const LABEL = /\d|^.$|^[ivx]+$/;

/** A slip is a letter added, dropped, mistyped, or swapped with the next. */
const isWithinSlips = (a, b, slips) => {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return [[1, 0], [0, 1], [1, 1], ...(isSwap ? [[2, 2]] : [])].some(([inA, inB]) =>
    isWithinSlips(a.slice(at + inA), b.slice(at + inB), slips - 1),
  );
};

const isSameWord = (a, b) => {
  const length = Math.max(a.length, b.length);
  if (length < 3 || LABEL.test(a) || LABEL.test(b)) return a === b;
  return isWithinSlips(a, b, length >= LONG_WORD && a[0] === b[0] ? 2 : 1);
};

/** Whether two lists of words differ only in spelling. "Lock" and "unlock" differ by more. */
export const isRespelling = (words, others) =>
  words.length === others.length
    ? words.every((word, index) => isSameWord(word, others[index]))
    : words.join('') === others.join('');

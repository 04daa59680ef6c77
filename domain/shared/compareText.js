const collator = new Intl.Collator();

/** Alphabetical order. */
export const compareText = (a, b) => collator.compare(a, b);

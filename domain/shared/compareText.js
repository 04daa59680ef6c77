const collator = new Intl.Collator(undefined, { numeric: true });

/** Alphabetical order, with "Tower 2" before "Tower 10". */
export const compareText = (a, b) => collator.compare(a, b);

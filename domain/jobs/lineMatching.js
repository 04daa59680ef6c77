import { comparableOf } from '../records/search.js';
import { groupBy } from '../shared/values.js';
import { withoutMarks } from './checklistText.js';
import { isRespelling } from './spelling.js';

/** Notes under `name`, on each entry, the nearest one above it that passes a test. */
const noteAbove = (entries, name, passes) =>
  entries.reduce((above, entry) => {
    entry[name] = above;
    return passes(entry) ? entry : above;
  }, null);

const entriesOf = (lines) => {
  const entries = lines.map((line) => {
    const key = comparableOf(withoutMarks(line.text));
    return { line, key, words: key.split(' '), twin: null };
  });
  for (const alike of groupBy(entries, ({ key }) => key).values()) {
    alike.forEach((entry) => (entry.isUnique = alike.length === 1));
  }
  // Where there are no headings, a line such as "Floor 2" does their work.
  const hasHeadings = lines.some(({ is_heading }) => is_heading);
  noteAbove(entries, 'section', ({ line, isUnique }) => (hasHeadings ? line.is_heading : isUnique));
  return entries;
};

const areEqual = (a, b) => a.key === b.key;
const areAlike = (a, b) => isRespelling(a.words, b.words);
const areUnique = (a, b) => a.isUnique && b.isUnique;
const share = (name) => (a, b) =>
  a[name] && b[name] ? a[name].twin === b[name] : a[name] === b[name];
const isInLastingSection = ({ section }) => !section || Boolean(section.twin);

/**
 * For each of the `typed` lines, the earlier line that it still is, or null. A line is known by its
 * words, however it was moved or respelt, and lines with the same words by what stands above them.
 */
export const matchLines = (earlier, typed) => {
  const [before, after] = [earlier, typed].map(entriesOf);
  const pairWhere = (...tests) => {
    for (const entry of after.filter(({ twin }) => !twin)) {
      entry.twin = before.find((old) => !old.twin && tests.every((test) => test(old, entry)));
      if (entry.twin) entry.twin.twin = entry;
    }
  };

  pairWhere(areUnique, areEqual);
  pairWhere(share('section'), areEqual);
  pairWhere(share('section'), areAlike);
  pairWhere(areUnique, areAlike);
  [before, after].forEach((entries) => noteAbove(entries, 'landmark', ({ twin }) => twin));
  for (const place of ['section', 'landmark']) {
    pairWhere(share(place), areEqual);
    pairWhere(share(place), areAlike);
  }
  // What is left has moved, unless one whole section went and another came.
  pairWhere(areEqual, (a, b) => isInLastingSection(a) || isInLastingSection(b));
  return after.map(({ twin }) => twin?.line ?? null);
};

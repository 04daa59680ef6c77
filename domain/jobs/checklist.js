const BULLET = /^([-*•]|\[ ?\])\s+/;

/** A key is a line's text and occurrence, so editing one line keeps the other lines' ticks. */
export const checklistOf = ({ checklist, ticks }) => {
  const occurrences = new Map();
  const ticksByKey = new Map(ticks.map((tick) => [tick.key, tick]));
  return (checklist ?? '')
    .split('\n')
    .map((line) => line.trim().replace(BULLET, ''))
    .filter(Boolean)
    .map((text) => {
      occurrences.set(text, (occurrences.get(text) ?? 0) + 1);
      const key = `${occurrences.get(text)}:${text}`;
      return { key, text, tick: ticksByKey.get(key) ?? null };
    });
};

export const checklistProgressOf = (order) => {
  const lines = checklistOf(order);
  return { done: lines.filter((line) => line.tick).length, total: lines.length };
};

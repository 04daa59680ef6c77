/** Two taps this close, in milliseconds and in points, are one double tap. */
export const DOUBLE_TAP = { span: 450, reach: 24 };

/** Where and when a finger tapped. Null for a key, or a screen reader's action. */
const tapOf = (event) => {
  const { pageX, pageY, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  if (pageX === undefined || detail === 0) return null;
  // The event's own time, which neither a busy app nor a change of the phone's clock can move.
  return { x: pageX, y: pageY, at: timestamp ?? timeStamp };
};

const isDouble = (first, second) =>
  second.at - first.at < DOUBLE_TAP.span &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.reach;

/**
 * Gives `acceptTap(event, meaning)`, which is false for the second half of a double tap, unless
 * both halves have the same `meaning`.
 */
export const createTapGuard = () => {
  let last = null;
  return (event, meaning) => {
    const tap = tapOf(event);
    if (!tap) return true;
    const isRepeat = Boolean(meaning) && meaning === last?.meaning;
    if (last && isDouble(last, tap) && !isRepeat) return false;
    last = { ...tap, meaning };
    return true;
  };
};

/** One for the whole app, because the second half often lands on another screen. */
export const acceptTap = createTapGuard();

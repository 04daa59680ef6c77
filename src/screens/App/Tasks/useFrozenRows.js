import { createContext, useDeferredValue, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

const PAUSE = 600;

export const HoldRowsContext = createContext(null);

/**
 * Gives the list to draw, and `hold()`, which keeps its rows where they are until it resolves. So a
 * tick is seen, and the next row does not slide under the finger.
 */
export const useHeldRows = (list) => {
  const [held, setHeld] = useState(null);
  const holds = useRef(0);

  const hold = useLatestCallback(async () => {
    holds.current += 1;
    setHeld(held ?? list);
    await new Promise((resolve) => setTimeout(resolve, PAUSE));
    holds.current -= 1;
    if (holds.current === 0) setHeld(null);
  });
  return [useDeferredValue(held ?? list), hold];
};

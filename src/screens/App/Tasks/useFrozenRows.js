import { createContext, startTransition, useDeferredValue, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

const PAUSE = 600;

export const FreezeRowsContext = createContext(null);

/**
 * Gives the list to draw, and `freeze()`, which keeps its rows where they are until it resolves. So a
 * tick is seen, and the next row does not slide under the finger.
 */
export const useFrozenRows = (list) => {
  const [frozen, setFrozen] = useState(null);
  const freezes = useRef(0);

  const freeze = useLatestCallback(async () => {
    freezes.current += 1;
    startTransition(() => setFrozen((earlier) => earlier ?? list));
    await new Promise((resolve) => setTimeout(resolve, PAUSE));
    freezes.current -= 1;
    if (freezes.current === 0) setFrozen(null);
  });
  return [useDeferredValue(frozen ?? list), freeze];
};

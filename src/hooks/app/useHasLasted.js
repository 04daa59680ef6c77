import { useEffect, useState } from 'react';

/** True once `condition` has held for `span` milliseconds, so that a passing state is not drawn. */
export const useHasLasted = (condition, span) => {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? span : 0);
    return () => clearTimeout(timer);
  }, [condition, span]);
  return condition && hasLasted;
};

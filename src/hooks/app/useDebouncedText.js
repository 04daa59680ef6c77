import { useEffect, useState } from 'react';

/** Typed text once the typing has paused, so that the server is not asked at every letter. */
export const useDebouncedText = (text) => {
  const [debounced, setDebounced] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(text), 250);
    return () => clearTimeout(timer);
  }, [text]);
  return text.trim() && debounced.trim();
};

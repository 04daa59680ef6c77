import { useEffect, useState } from 'react';

/** Typed text once the typing has paused, so that the server is not asked at every letter. */
export const useSettled = (text) => {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), 250);
    return () => clearTimeout(timer);
  }, [text]);
  return text.trim() && settled.trim();
};

import { useDeferredValue } from 'react';

/** The lower part of a long page. It is drawn after the rest, so that a tap need not wait for it. */
export const Deferred = ({ children }) => useDeferredValue(children, null);

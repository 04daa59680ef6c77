import { createContext, use, useSyncExternalStore } from 'react';

/** What lasts as long as the app runs: `{ services, session, preferences, lock, push }`. */
export const AppContext = createContext(null);

export const useApp = () => use(AppContext);

export const useStore = (store) => useSyncExternalStore(store.subscribe, store.get);

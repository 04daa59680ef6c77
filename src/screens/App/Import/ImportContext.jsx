import { createContext } from 'react';

/** What `useImport` gives, with the `layout` and `isBusy`, for the parts of the import screen. */
export const ImportContext = createContext(null);

import { createContext, use } from 'react';

/** What belongs to one sign-in: `{ user, copy, reads, outbox, link, downloads, drafts }`. */
export const WorkspaceContext = createContext(null);

export const useWorkspace = () => use(WorkspaceContext);

import { useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';

/** Whether something that should work with no signal could not be stored on this phone. */
export const useIsShortOfRoom = () => useStore(useWorkspace().copy.room).isShort;

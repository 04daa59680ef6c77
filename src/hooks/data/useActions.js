import { useMemo } from 'react';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { bindActions } from '#repositories/actions';

export const useActions = (builders) => {
  const { user, outbox } = useWorkspace();
  const { newId } = useApp().services;
  return useMemo(
    () => bindActions(builders, { user, newId, add: outbox.add }),
    [builders, user, newId, outbox],
  );
};

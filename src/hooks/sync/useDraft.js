import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useStable } from '#hooks/data/useSources';
import { draftKeyOf } from '#sync/drafts';

/** Each draft has its own screen. A form reused with other params would save onto another record. */
export const screenIdOf = (route) =>
  route.name.endsWith('Form') ? draftKeyOf('', route) : route.params?.id;

/** What a route held unsaved when the app or the session last ended. */
export const useEarlierDraft = (route) => {
  const { drafts } = useWorkspace();
  return useState(() => drafts.of(route))[0];
};

/** Keeps what has been entered on a route, or nothing while `values` is null. */
export const useKeepDraft = ({ name, params }, values, isLasting) => {
  const { drafts } = useWorkspace();
  const route = useStable({ name, params });
  useEffect(
    () => void drafts.keep(route, { values, isLasting }),
    [drafts, route, values, isLasting],
  );
};

/** The lasting drafts that were left unfinished on a form, each with its `route` and `openedAt`. */
export const useSetAsideDrafts = (form) =>
  useStore(useWorkspace().drafts.setAside).list.filter(({ route }) => route.name === form);

/** A record as it first appeared on this form, which may have been before a restart. */
export const useFirstSeen = (path, record) => {
  const { drafts } = useWorkspace();
  const route = useRoute();
  const [seen, setSeen] = useState(useEarlierDraft(route).seen[path] ?? record);
  if (record && !seen) setSeen(record);
  useEffect(() => {
    if (seen) drafts.keep(route, { seen: { ...drafts.of(route).seen, [path]: seen } });
  }, [drafts, route, path, seen]);
  return seen;
};

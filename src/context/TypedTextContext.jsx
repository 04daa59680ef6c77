import { createContext, useMemo, useState } from 'react';
import { createStore } from '#utils/observable';
import { useWorkspace } from './WorkspaceContext.jsx';

/**
 * What has been typed on one screen outside a form, such as a comment or a dialog's note. It belongs
 * to the screen, and so outlives the control that it was typed into.
 *   store  `texts` by name, and `shown`: the names whose controls are on the screen
 *   keep   stores a name's text, with the screen's tab that it was typed on
 */
export const TypedTextContext = createContext(null);

export const TypedTextProvider = ({ route, children }) => {
  const { drafts } = useWorkspace();
  const [store] = useState(() => createStore({ texts: drafts.of(route).texts ?? {}, shown: [] }));

  const value = useMemo(() => {
    const keep = (name, text, innerRoute) => {
      const { [name]: earlier, ...others } = store.get().texts;
      const texts = text ? { ...others, [name]: text } : others;
      const screen = innerRoute.key === route.key ? undefined : innerRoute.name;
      store.set({ texts });
      drafts.keep(
        { name: route.name, params: { ...route.params, screen } },
        { texts: Object.values(texts).some((each) => each.trim()) ? texts : null },
      );
    };
    return { store, keep };
  }, [store, drafts, route]);

  return <TypedTextContext value={value}>{children}</TypedTextContext>;
};

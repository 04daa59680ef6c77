import { useRoute } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from '#context/AppContext';
import { TypedTextContext } from '#context/TypedTextContext';
import { useHasLasted } from '#hooks/app/useHasLasted';

/** For a control that text is typed into: its `get`, `set` and `subscribe`. No `name`, no control. */
export const useTypedText = (name) => {
  const { store, keep } = use(TypedTextContext);
  const route = useRoute();
  useEffect(() => {
    store.set({ shown: [...store.get().shown, name] });
    return () => store.set({ shown: store.get().shown.filter((each) => each !== name) });
  }, [store, name]);
  return {
    subscribe: store.subscribe,
    get: () => store.get().texts[name] ?? '',
    set: (text) => keep(name, text, route),
  };
};

/** The `names` of this screen's unsent texts, and those `stranded` by a control that has gone. */
export const useUnsentTexts = () => {
  const { store, keep } = use(TypedTextContext);
  const route = useRoute();
  const { texts, shown } = useStore(store);
  const names = Object.keys(texts).filter((name) => texts[name].trim());
  const unshown = names.filter((name) => !shown.includes(name));
  // A control may be drawn a moment after its screen.
  const hasLasted = useHasLasted(unshown.length > 0, 500);
  const stranded = unshown.map((name) => ({
    name,
    text: texts[name],
    discard: () => keep(name, '', route),
  }));
  return { names, stranded: hasLasted ? stranded : [] };
};

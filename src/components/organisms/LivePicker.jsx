import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSheet } from '#context/SheetContext';
import { createStore } from '#utils/observable';
import { PickerSheet } from './PickerSheet.jsx';

const LivePicker = ({ store, onDone }) => (
  <PickerSheet {...useSyncExternalStore(store.subscribe, store.get)} onDone={onDone} />
);

/** Gives `pick()`, which asks with a PickerSheet that follows `props` for as long as it is open. */
export const usePicker = (props) => {
  const ask = useSheet();
  const [store] = useState(() => createStore(props));
  useEffect(() => store.set(props));
  return () => ask(LivePicker, { store });
};

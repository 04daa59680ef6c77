import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent } from 'react';
import { PromptSheet } from '#components/organisms/PromptSheet';
import { useSheet } from '#context/SheetContext';
import { useTypedText } from '#hooks/sync/useTypedText';

/**
 * Gives a function that opens a PromptSheet with these props. What is typed is kept under `name`, and
 * a dialog that a push or a restart closed opens again with its screen. Pass no name while the
 * dialog is not on offer.
 */
export const usePrompt = (name, props) => {
  const ask = useSheet();
  const typed = useTypedText(name);
  const open = () => ask(PromptSheet, { ...props, earlier: typed.get(), onType: typed.set });

  // Deferred until after the change of screen, which closes any sheet.
  const isInFront = useDeferredValue(useIsFocused(), false);
  const resume = useEffectEvent(() => typed.get().trim() && open());
  useEffect(() => {
    if (isInFront) resume();
  }, [isInFront, name]);

  return open;
};

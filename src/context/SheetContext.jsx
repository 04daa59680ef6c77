import { createContext, use, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { Stack } from '#components/atoms/Layout';

const SheetContext = createContext(null);

/**
 * `ask(Sheet, props)` shows a sheet, and resolves with what it passes to `onDone`. Asking again
 * closes the one that is open, and `ask()` does only that.
 */
export const useSheet = () => use(SheetContext);

export const SheetProvider = ({ children }) => {
  const [open, setOpen] = useState(null);

  const ask = useCallback(
    (Sheet, props) =>
      new Promise((resolve) => {
        if (Sheet) {
          Keyboard.dismiss();
          Toast.hide();
        }
        setOpen((previous) => {
          previous?.resolve();
          return Sheet ? { Sheet, props, resolve, key: (previous?.key ?? 0) + 1 } : null;
        });
      }),
    [],
  );

  const closeWith = (answer) => {
    open.resolve(answer);
    setOpen((current) => (current === open ? null : current));
  };

  return (
    <SheetContext value={ask}>
      {/* A view that can be flattened would re-parent the native navigator at each sheet. */}
      <Stack
        grow
        collapsable={false}
        importantForAccessibility={open ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Stack>
      {open && <open.Sheet key={open.key} {...open.props} onDone={closeWith} />}
    </SheetContext>
  );
};

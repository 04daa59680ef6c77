import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { Sheet } from '#components/organisms/Sheet';
import { Toasts } from '#components/organisms/Toasts';
import { AppContext } from '#context/AppContext';
import { SheetProvider } from '#context/SheetContext';
import '#i18n/i18n';
import { LockGate } from '#screens/Auth/LockGate';
import { createStore } from '#utils/observable';

test('the tests run without the built-ins that Hermes lacks', () => {
  const builtIns = [[].toSorted, [].toSpliced, Object.groupBy, Array.fromAsync, Intl.PluralRules];
  expect(builtIns.filter(Boolean)).toEqual([]);
});

test.each([
  ['sheets', SheetProvider],
  ['the lock', LockGate],
])('the view that hides the navigator behind %s is never flattened', (name, Wrapper) => {
  render(
    <AppContext value={{ lock: createStore({ isLocked: false }) }}>
      <Wrapper>
        <View />
      </Wrapper>
    </AppContext>,
  );
  expect(screen.root).toHaveProp('collapsable', false);
});

test('a sheet’s limits are in points, which mean the same on either of Paper’s layers', () => {
  render(<Sheet title="Title" onDone={() => {}} />);
  const outer =
    screen.queryByTestId('modal-surface-outer-layer') ?? screen.getByTestId('modal-surface');
  expect(outer).toHaveStyle({ width: 680, alignSelf: 'center' });
  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: expect.any(Number) });
});

test('a toast stays above the keyboard', () => {
  const offset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;
  render(<Toasts />);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(offset()).toBeGreaterThan(300);
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(offset()).toBeLessThan(300);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTapGuard } from '../../src/components/atoms/doubleTap.js';

const touch = (timestamp, pageY = 700) => ({ nativeEvent: { timestamp, pageX: 200, pageY } });
const accepted = (...taps) => {
  const acceptTap = createTapGuard();
  return taps.map(([event, meaning]) => acceptTap(event, meaning));
};

test('a button that appears under the finger ignores the second tap, and takes a later one', () => {
  assert.deepEqual(
    accepted([touch(0), 'Save'], [touch(300, 710), 'Start job'], [touch(600), 'Start job']),
    [true, false, true],
  );
});

test('a double tap on a line does not untick it, and ticking down a list loses no tap', () => {
  assert.deepEqual(accepted([touch(0)], [touch(200)]), [true, false]);
  assert.deepEqual(accepted([touch(0, 100)], [touch(150, 148)], [touch(300, 196)]), [
    true,
    true,
    true,
  ]);
});

test('a button that still means the same takes every tap, but what replaces it does not', () => {
  assert.deepEqual(
    accepted(
      [touch(0), 'Next'],
      [touch(200), 'Next'],
      [touch(400), 'Next'],
      [touch(600), 'Delete'],
    ),
    [true, true, true, false],
  );
});

test('keys and screen readers are never ignored', () => {
  const browserKey = { nativeEvent: { timeStamp: 50, pageX: 200, pageY: 700, detail: 0 } };
  const talkBack = { nativeEvent: {} };
  assert.deepEqual(accepted([touch(0)], [browserKey], [talkBack], [undefined]), [
    true,
    true,
    true,
    true,
  ]);
});

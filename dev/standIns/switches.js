import { createStore } from '../../src/utils/observable.js';

const KEY = 'dev-switches';

/** How the stand-ins behave. In a browser the switches outlast a reload. */
export const switches = createStore({
  offline: false,
  slowUploads: false,
  failingUploads: false,
  oversizeUploads: false,
  pushPermission: 'unasked',
  hidePanel: false,
  ...JSON.parse(globalThis.localStorage?.getItem(KEY) ?? null),
});

switches.subscribe((state) => globalThis.localStorage?.setItem(KEY, JSON.stringify(state)));

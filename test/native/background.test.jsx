import { act, render } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { hideAsync } from 'expo-splash-screen';
import { Platform, Settings } from 'react-native';
import { possibleKeysOf } from '#domain/files/thumbnails';
import { HOUR } from '#domain/time/durations';
import { background } from '#services/background';
import { commonServices } from '#services/common';
import { LAUNCH_FLAG } from '#services/launchFlag';
import { createSignal } from '#utils/observable';
import { createApp } from '../../src/createApp.jsx';
import { JOB_CHECKLIST, workWholeJob } from '../support/backlog.js';
import { createRig } from '../support/outboxRig.js';
import { anOrder, cleaner } from '../support/records.js';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));
jest.mock('../../src/App.jsx', () => ({ App: () => null }));

const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
const { registered } = jest.requireMock('expo-background-task');
const { tasks } = jest.requireMock('expo-task-manager');

const order = anOrder({ checklist: JOB_CHECKLIST });
const inert = new Proxy({}, { get: () => async () => null });

const runTask = async () => {
  const wasRegistered = registered.size;
  const result = await [...tasks.values()][0]();
  // iOS is never told of the end of a task that was unregistered while it ran.
  expect(registered.size).toBe(wasRegistered);
  await new Promise(setImmediate);
  await new Promise(setImmediate);
  return result;
};

// The system's own lists, which outlive the app.
const scheduled = new Map();
const showing = new Set();

beforeEach(() => {
  jest.useRealTimers();
  [scheduled, showing, registered, tasks].forEach((list) => list.clear());
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    scheduled.delete(id),
  );
  Notifications.dismissNotificationAsync.mockImplementation(async (id) => showing.delete(id));
});

/** A phone that holds a whole unsent job. `launch` runs the app's code, and mounts no screen. */
const phoneWithUnsentJob = async () => {
  const rig = await createRig(order);
  await workWholeJob(rig, rig.disk, order);
  await rig.close();
  await rig.storage.setItem('session', JSON.stringify(cleaner));
  rig.failWhen('unavailable');

  const { storage, disk, clock, server } = rig;
  let Root;
  const launch = () => {
    const presence = createSignal();
    Root = createApp(() => ({
      ...commonServices,
      ...{ storage, disk, clock, background, camera: inert, imageCache: inert, pushGateway: inert },
      lifecycle: { onChange: presence.subscribe },
      mediaStore: server.mediaStore,
      backend: {
        ...server.backend,
        auth: { ...server.backend.auth, onChange: () => {} },
        reader: {
          watch: () => () => {},
          page: () => new Promise(() => {}),
          reconnect: () => {},
          pastServerTime: () => 0,
        },
      },
      crashReports: { capture: (error) => rig.reports.push(error), identify: () => {} },
    }));
    return async (isInFront) => {
      await clock.pass();
      presence.emit(isInFront);
      await clock.pass();
    };
  };
  const open = () => {
    render(<Root />);
    return act(() => clock.pass());
  };
  return { ...rig, launch, open, regainSignal: () => rig.failWhen(null, () => false) };
};

test('a launch in the background sends the stored outbox, with no screen and no listener', async () => {
  const { launch, regainSignal, server, reports } = await phoneWithUnsentJob();
  regainSignal();
  launch();
  expect(await runTask()).toBe(Success);
  expect(server.records.get(order.path).status).toBe('completed');
  const keys = server.all(`${order.path}/photos`).flatMap(({ path }) => possibleKeysOf(path));
  expect([server.bytes, keys.length, reports]).toEqual([new Set(keys), 12, []]);
});

test('a run that comes in mid-send waits for that send, and sends nothing beside it', async () => {
  const { launch, server, clock } = await phoneWithUnsentJob();
  const asked = [];
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  server.obstacle = (name, path) => name === 'set' && asked.push(path) && answered;
  await launch()(true);
  const run = runTask();
  await clock.pass();
  expect(asked).toHaveLength(1);

  answer();
  expect(await run).toBe(Success);
  expect(asked).toHaveLength(8);
  expect(server.arrivals.filter((arrival) => arrival.startsWith('change'))).toHaveLength(42);
});

test('leaving with unsent work asks for runs and a reminder, and coming back withdraws it', async () => {
  const { launch } = await phoneWithUnsentJob();
  const setInFront = launch();
  await setInFront(false);
  expect([...registered.values()]).toEqual([{ minimumInterval: 15 }]);
  expect([...scheduled.values()]).toMatchObject([
    {
      content: { title: 'Your work has not been sent yet' },
      trigger: { type: 'timeInterval', seconds: 1800 },
    },
  ]);
  await setInFront(true);
  expect(scheduled.size).toBe(0);
});

test('a run with no signal leaves the reminder as it was, and one that sends withdraws it', async () => {
  const { launch, regainSignal, clock } = await phoneWithUnsentJob();
  await launch()(false);
  const [reminder] = scheduled.values();
  expect(await runTask()).toBe(Failed);
  expect(scheduled.get(reminder.identifier)).toBe(reminder);

  await clock.pass(HOUR);
  showing.add(reminder.identifier);
  regainSignal();
  expect(await runTask()).toBe(Success);
  expect([scheduled.size, showing.size, registered.size]).toEqual([0, 0, 0]);
});

test('a launch in the background keeps the reminder that an earlier life of the app left', async () => {
  const { launch } = await phoneWithUnsentJob();
  await background.remindAfter(HOUR, { title: 'From before' });
  launch();
  expect(await runTask()).toBe(Failed);
  expect([...scheduled.values()]).toMatchObject([{ content: { title: 'From before' } }]);
});

test('opening the app after a launch in the background takes the splash screen away', async () => {
  const { launch, open } = await phoneWithUnsentJob();
  launch();
  await runTask();
  hideAsync.mockClear();
  await open();
  expect(hideAsync).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('the app’s code is started with no screen only while there is work to send', async () => {
    const { launch, regainSignal } = await phoneWithUnsentJob();
    Settings.set({ [LAUNCH_FLAG]: null });
    await launch()(false);
    expect(Settings.get(LAUNCH_FLAG)).toBe(true);
    regainSignal();
    await runTask();
    expect(Settings.get(LAUNCH_FLAG)).toBe(false);
  });
}

test('leaving with everything sent asks for nothing', async () => {
  const { launch, regainSignal } = await phoneWithUnsentJob();
  regainSignal();
  await launch()(false);
  expect([scheduled.size, registered.size]).toEqual([0, 0]);
});

import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { areasFrom, withRestPassed } from '#domain/inspections/sheet';
import { blankVisitOf } from '#domain/jobs/visits';
import { BLANK_GUIDE } from '#domain/kinds/guides';
import { collectionOf } from '#domain/records/paths';
import { Problem } from '#domain/shared/Problem';
import { newRecordFields } from '#domain/records/registry';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from '#navigation/routes';
import { commonServices } from '#services/common';
import { fileViewer } from '#services/fileViewer';
import { matcherOf } from '#sync/copy/querySpec';
import { openDrafts } from '#sync/drafts';
import { createApp } from '../../src/createApp.jsx';
import { createManualClock, createMemoryDisk, createMemoryStorage } from '../support/fakes.js';
import { LEAST_INPUT } from '../support/records.js';

const stored = (path, facts) => ({ id: 'x', path, created_at: 1e12, updated_at: 1, ...facts });
const built = (path, facts) => {
  const input = { ...LEAST_INPUT[path.split('/').at(-2)], ...facts };
  return stored(path, { ...newRecordFields(path, input, { id: 'x', role: 'admin' }), ...facts });
};

const place = { client_id: 'x', site_id: 'x', number: 1 };
const checklist = [{ id: 'x', text: 'Mop', is_heading: false }];
const me = built('profiles/x', {
  full_name: 'Alex Brennan',
  email: 'alex@test.example',
  role: 'admin',
  language: 'en',
});
const RECORDS = [
  me,
  built('tickets/x', { ...place, assignee_id: 'x', due_at: 1e12 }),
  built('workOrders/x', {
    ...place,
    assignee_ids: ['x'],
    checklist,
    visits: [{ ...blankVisitOf('x', { id: 'x', visits: [] }), id: 'x', arrived_at: 1e12 }],
    status: 'in_progress',
    started_at: 1e12,
  }),
  built('workOrders/x/photos/x', { phase: 'after', upload_state: 'uploaded' }),
  built('concerns/x', { body: 'Tuesday is missing', week: '2027-01-03' }),
  built('series/x', { client_id: 'x', site_id: 'x', assignee_ids: ['x'] }),
  built('absences/x', { user_id: 'x' }),
  built('closures/x'),
  built('scopeTemplates/x', { name: 'Bank', checklist }),
  built('supplyItems/x', { name: 'Ice melt' }),
  built('sites/x', { client_id: 'x' }),
  stored('guides/x', { ...BLANK_GUIDE, notes: 'Use the side door' }),
  built('guides/x/photos/x', { upload_state: 'uploaded' }),
  built('inspections/x', {
    client_id: 'x',
    site_id: 'x',
    areas: areasFrom({ title: 'Lobby', checklist }).map(withRestPassed),
  }),
  built('files/x', { expires_on: '2001-01-01', upload_state: 'uploaded' }),
  ...Object.entries({ plan: 'x', annex: 'other', terms: null }).map(([id, site_id]) =>
    built(`files/${id}`, { id, name: `${id}.pdf`, client_id: 'x', site_id }),
  ),
  ...['tickets/x/comments/x', 'tasks/x', 'clients/x', 'rfps/x', 'rfps/x/bids/x'].map((path) =>
    built(path),
  ),
  stored('notifications/x', {
    user_id: 'x',
    type: 'overdue',
    entity_type: 'ticket',
    entity_id: 'other',
    title: 'Ticket #1',
    body: 'Overdue',
    read: false,
  }),
];

const answer = (spec) =>
  RECORDS.filter((record) => collectionOf(record.path) === spec.path && matcherOf(spec)(record));
const doesNothing = (...names) => Object.fromEntries(names.map((name) => [name, async () => null]));
const aDisk = () => ({
  ...createMemoryDisk(),
  download: async () => 'part',
  sizeOf: async () => 5,
});

const openApp = async (
  path,
  user,
  { storage = createMemoryStorage(), disk = aDisk(), camera, call } = {},
) => {
  if (user) await storage.setItem('session', JSON.stringify(user));
  const reader = {
    page: jest.fn(async (spec) => answer(spec)),
    totals: async (spec) => ({ count: answer(spec).length, sum: 0 }),
    pastServerTime: () => 0,
    watch: jest.fn((spec, range, { onRecords }) => {
      Promise.resolve().then(() => onRecords(answer(spec)));
      return () => {};
    }),
  };
  const services = {
    ...commonServices,
    ...{ storage, disk, fileViewer, clock: createManualClock(), newId: randomUUID },
    camera: { compress: async (uri) => uri, ...camera },
    documents: { choose: async () => ({ name: 'Clients.csv', uri: 'file:///Clients.csv' }) },
    company: { name: 'Acme Cleaning', zone: 'America/Chicago', currency: 'USD' },
    backend: {
      reader,
      call,
      auth: { ...doesNothing('ready', 'onChange', 'signOut'), userId: () => null },
    },
    crashReports: { capture: jest.fn(), identify: () => {} },
    background: doesNothing('onRun', 'startRuns', 'stopRuns', 'remindAfter', 'withdrawReminder'),
    imageCache: doesNothing('find', 'remove', 'clear'),
    mediaStore: { getUrl: async () => 'file:///bytes' },
    pushGateway: doesNothing(
      'onOpen',
      'onReceive',
      'onNewDevice',
      'permission',
      'unregister',
      'setBadge',
      'clear',
    ),
  };
  Linking.getInitialURL.mockResolvedValue(`brightshift://${path}`);
  const Root = createApp(() => services);
  render(<Root />);
  await settle();
  return services;
};

const settle = async () => {
  for (let turns = 0; turns < 4; turns += 1) await act(() => jest.advanceTimersByTimeAsync(100));
};

const linksOf = ({ path, screens = { self: '' } }) =>
  Object.values(screens).map((tab) =>
    [
      path
        .replace(/:jobs\(.+?\)/, 'workOrders')
        .replace(/\/:index\?/, '')
        .replace(/:\w+\??/g, 'x'),
      tab,
    ]
      .filter(Boolean)
      .join('/'),
  );

beforeAll(() => void jest.useFakeTimers());

const CASES = [
  ...SIGNED_IN_ROUTES.flatMap(linksOf).map((path) => [path, me]),
  ...SIGNED_OUT_ROUTES.flatMap(linksOf).map((path) => [path, null]),
];

test.each(CASES)('brightshift://%s renders', async (path, user) => {
  const errors = jest.spyOn(console, 'error').mockClear();
  const { crashReports } = await openApp(path, user);
  expect(crashReports.capture.mock.calls).toEqual([]);
  expect(errors.mock.calls).toEqual([]);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryByText('This is no longer available')).toBeNull();
  expect(Boolean(screen.queryByText('My work'))).toBe(path === '');
});

test('pulling the ticket list asks the server again', async () => {
  const { page } = (await openApp('tickets', me)).backend.reader;
  page.mockClear();
  fireEvent(screen.getByTestId('list'), 'refresh');
  await settle();
  expect(page.mock.calls.map(([spec]) => spec.path)).toEqual(['tickets']);
});

const tap = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};

test.each([
  ['edit/rfp', 'Estimated value'],
  ['edit/bid/x', 'Amount'],
])('%s shows the currency’s mark, apart from its field’s label and value', async (path, label) => {
  await openApp(path, me);
  expect(screen.getByText('$')).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('');
});

test('an import goes on while its chunks are answered, though the listeners drop out', async () => {
  const names = Array.from({ length: 101 }, (_, at) => `Mill ${at}`);
  const disk = { ...aDisk(), bytesOf: async () => Buffer.from(['Client', ...names].join('\n')) };
  const call = jest.fn(async (name, { rows }) => {
    for (const [, , { onLive }] of backend.reader.watch.mock.calls) onLive(false);
    return { states: rows.map(() => 'added') };
  });
  const { backend } = await openApp('import/clients', me, { disk, call });
  await tap('Choose file');
  await tap('Import 101');
  expect(screen.getByText('Added: 101')).toBeOnTheScreen();
  expect(call).toHaveBeenCalledTimes(2);
});

test('a site shows its own files, then its client’s but no other site’s, and an upload names it', async () => {
  await openApp('sites/x', me);
  const names = screen.getAllByText(/\.pdf$/).map(({ props }) => props.children);
  expect(names).toEqual(['plan.pdf', 'terms.pdf']);
  await tap('Upload file');
  const site = RECORDS.find(({ path }) => path === 'sites/x');
  expect(screen.getByRole('button', { name: /^Site\W/ })).toHaveTextContent(site.name);
});

test('a denied camera offers the library instead', async () => {
  const take = () => Promise.reject(new Problem('cameraDenied'));
  await openApp('edit/ticket', me, { camera: { take, choose: async () => ['file:///old.jpg'] } });
  await tap('Add photo, Photos');
  await tap('Choose from library');
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a form whose picker outlived the app comes back with its text and those photos', async () => {
  const take = () => new Promise(() => {});
  const { storage } = await openApp('edit/ticket', me, { camera: { take } });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Flooded basement');
  await tap('Add photo, Photos');
  screen.unmount();

  await openApp('', me, {
    storage,
    camera: { recover: async () => ['file:///1.jpg', 'file:///2.jpg'] },
  });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flooded basement');
  expect(screen.getAllByRole('button', { name: 'Remove photo' })).toHaveLength(2);
});

test('a job’s photo that outlived a low-memory kill opens the job, and waits to be sent', async () => {
  const take = () => new Promise(() => {});
  const { storage, disk } = await openApp('tickets/x', me, { camera: { take } });
  await tap('Add photo, Photos');
  screen.unmount();
  disk.files.set('picker/taken.jpg', 'bytes');

  await openApp('', me, { storage, disk, camera: { recover: async () => [] } });
  expect(screen.getByRole('button', { name: 'Add photo, Photos' })).toBeOnTheScreen();
  const queued = [...storage.values].filter(([key]) => key.startsWith('outbox/'));
  expect(queued.filter(([, value]) => value.includes('tickets/x/photos/'))).toHaveLength(1);
});

test('a draft that crashes its form twice gives way to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const storage = createMemoryStorage();
  const drafts = await openDrafts({ user: me, storage, clock: createManualClock() });
  await drafts.keep(
    { name: 'ContactForm', params: { id: 'x', index: 0 } },
    { values: { name: 'Luis' }, seen: { 'clients/x': { contacts: null } } },
  );
  await openApp('', me, { storage });
  await tap('Back to Home');
  await tap('Back to Home');
  expect(screen.getByText('My work')).toBeOnTheScreen();
});

test('a screen that crashes is reported, and offers the way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  RECORDS.push({ ...built('clients/broken'), id: 'broken', contacts: null });
  const { crashReports } = await openApp('clients/broken', me);
  expect(crashReports.capture).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));
  await settle();
  expect(screen.getByText('My work')).toBeOnTheScreen();
});

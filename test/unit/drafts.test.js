import assert from 'node:assert/strict';
import { test } from 'node:test';
import { draftKeyOf, openDrafts } from '../../src/sync/drafts.js';
import { createManualClock, createMemoryDisk, createMemoryStorage } from '../support/fakes.js';
import { photoOn } from '../support/outboxRig.js';
import { aTicket, cleaner, supervisor } from '../support/records.js';

const NEW_TICKET = { name: 'TicketForm' };
const ORDER = { name: 'Order', params: { id: 'one' } };

const aPhone = () => {
  const phone = {
    storage: createMemoryStorage(),
    disk: createMemoryDisk(),
    clock: createManualClock(),
    queued: [],
    reported: [],
  };
  const outbox = { holdsFile: (name) => phone.queued.includes(name) };
  const report = (error) => void phone.reported.push(error);
  return { ...phone, launchAs: (user) => openDrafts({ ...phone, user, outbox, report }) };
};

test('drafts come back in the order in which they were begun, and only to their author', async () => {
  const { launchAs, clock } = aPhone();
  const drafts = await launchAs(cleaner);
  await drafts.keep(ORDER, { values: null });
  await clock.pass();
  await drafts.keep(NEW_TICKET, { values: { title: 'Leak' } });
  await drafts.keep(ORDER, { values: { comment: 'Locked out' } });

  assert.deepEqual((await launchAs(supervisor)).routes(), []);
  const later = await launchAs(cleaner);
  assert.deepEqual(later.routes(), [ORDER, NEW_TICKET]);
  assert.deepEqual(later.of({ name: 'Order', params: { screen: 'Photos', id: 'one' } }).values, {
    comment: 'Locked out',
  });
});

test('a form with nothing entered stores nothing', async () => {
  const { launchAs, storage } = aPhone();
  const drafts = await launchAs(cleaner);
  await drafts.keep(NEW_TICKET, { seen: { 'tickets/one': aTicket() }, values: { title: 'L' } });
  await drafts.keep(NEW_TICKET, { values: null });
  assert.equal(storage.values.size, 0);
});

test('leaving a form removes its draft and its files, but not those that it queued', async () => {
  const { launchAs, disk, queued } = aPhone();
  const drafts = await launchAs(cleaner);
  const files = [photoOn(disk).media, photoOn(disk).media];
  await drafts.keep(NEW_TICKET, { files });
  await drafts.keep(ORDER, { values: { comment: 'Locked out' } });
  queued.push(files[0]);

  await drafts.keepOnly([ORDER]);
  assert.deepEqual([...disk.files.keys()], [`documents/${files[0]}`]);
  assert.deepEqual((await launchAs(cleaner)).routes(), [ORDER]);
});

test('a file that arrives while its form is closed reopens it, and is taken once', async () => {
  const { launchAs, disk } = aPhone();
  const photo = photoOn(disk);
  await (await launchAs(cleaner)).addFile(NEW_TICKET, photo);

  const drafts = await launchAs(cleaner);
  assert.deepEqual(drafts.routes(), [NEW_TICKET]);
  assert.deepEqual(drafts.takeArrivals(NEW_TICKET), [photo]);
  assert.deepEqual(drafts.takeArrivals(NEW_TICKET), []);
});

test('the screens that close with a session keep their drafts', async () => {
  const { launchAs } = aPhone();
  const drafts = await launchAs(cleaner);
  drafts.keep(NEW_TICKET, { values: { title: 'Leak' } });
  await drafts.close();
  await drafts.keepOnly([{ name: 'SignIn' }]);
  assert.deepEqual((await launchAs(cleaner)).routes(), [NEW_TICKET]);
});

test('after a change of role a draft has what was typed, and not what was read', async () => {
  const { launchAs, storage } = aPhone();
  const drafts = await launchAs(supervisor);
  await drafts.keep(NEW_TICKET, { seen: { 'tickets/one': aTicket() }, values: { title: 'Leak' } });
  const { seen, values } = (await launchAs({ ...supervisor, role: 'field' })).of(NEW_TICKET);
  assert.deepEqual([seen, values], [{}, { title: 'Leak' }]);
  assert.doesNotMatch(await storage.getItem(draftKeyOf(supervisor.id, NEW_TICKET)), /tickets\/one/);
});

test('neither a full disk nor an unreadable draft stops the others', async () => {
  const { launchAs, storage, reported } = aPhone();
  await storage.setItem(draftKeyOf(cleaner.id, { name: 'Broken' }), '{');
  const drafts = await launchAs(cleaner);
  storage.capacity = 1000;
  await drafts.keep(NEW_TICKET, { values: { description: 'x'.repeat(1000) } });
  await drafts.keep(ORDER, { values: { comment: 'Locked out' } });
  assert.equal(reported.length, 1);
  assert.deepEqual((await launchAs(cleaner)).routes(), [ORDER]);
});

test('a lasting draft is set aside with its files when its screen is left, until its form ends', async () => {
  const { launchAs, disk } = aPhone();
  const form = { name: 'InspectionForm', params: { site: 'one' } };
  const drafts = await launchAs(supervisor);
  await drafts.addFile(form, photoOn(disk));
  await drafts.keep(form, { values: { notes: 'Dusty' }, isLasting: true });
  await drafts.keepOnly([]);

  const later = await launchAs(supervisor);
  const routes = () => [later.routes(), later.setAside.get().list.map(({ route }) => route)];
  assert.deepEqual(routes(), [[], [form]]);
  assert.deepEqual([later.of(form).values, disk.files.size], [{ notes: 'Dusty' }, 1]);
  await later.keepOnly([form]);
  assert.deepEqual(routes(), [[form], []]);

  await later.keep(form, { isLasting: false });
  await later.keepOnly([]);
  assert.deepEqual([...routes(), disk.files.size], [[], [], 0]);
});

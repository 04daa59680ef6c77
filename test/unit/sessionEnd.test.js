import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSession } from '../../src/session/session.js';
import { createSignal } from '../../src/utils/observable.js';
import { createManualClock, createMemoryDisk, createMemoryStorage } from '../support/fakes.js';
import { photoOn } from '../support/outboxRig.js';
import { supervisor } from '../support/records.js';

const GUIDE_FORM = { name: 'GuideForm', params: { id: 'tower' } };
const seen = { 'guides/tower': { notes: 'Door 4411' } };
const unanswered = () => new Promise(() => {});

/** A supervisor's phone with a guide and a ticket half written. */
const aPhoneWithDrafts = async () => {
  const [storage, disk, clock] = [createMemoryStorage(), createMemoryDisk(), createManualClock()];
  const [login, quiet] = [createSignal(), { onChange: createSignal().subscribe }];
  const reported = [];
  const session = createSession({
    ...{ storage, disk, clock, network: quiet, lifecycle: quiet, newId: randomUUID },
    backend: {
      auth: { onChange: login.subscribe, userId: () => null, signOut: async () => {} },
      reader: {
        watch: () => () => {},
        page: unanswered,
        totals: unanswered,
        pastServerTime: () => 0,
      },
    },
    imageCache: { clear: async () => {} },
    crashReports: { identify: () => {} },
    report: (error) => void reported.push(error),
  });
  await storage.setItem('session', JSON.stringify(supervisor));
  await session.start();
  assert.deepEqual(reported, []);

  const { drafts } = session.get().workspace;
  await drafts.keep(GUIDE_FORM, { seen, values: { notes: 'Door 4411, alarm' } });
  await drafts.addFile(GUIDE_FORM, photoOn(disk));
  await drafts.keep({ name: 'TicketForm' }, { values: { title: 'Leak' } });
  const loseLogin = () =>
    new Promise((resolve) => {
      session.subscribe(resolve);
      login.emit();
    });
  return { drafts, disk, loseLogin, stored: () => [...storage.values.values()].join() };
};

test('when the server ends a session, a guide’s draft leaves the phone, and other drafts stay', async () => {
  const { drafts, disk, loseLogin, stored } = await aPhoneWithDrafts();
  assert.match(stored(), /4411/);
  await loseLogin();
  await drafts.keep(GUIDE_FORM, { values: { notes: 'Door 4411, alarm 9' } });
  assert.doesNotMatch(stored(), /4411/);
  assert.equal(disk.files.size, 0);
  assert.match(stored(), /Leak/);
});

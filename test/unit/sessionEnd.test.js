import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Problem } from '../../domain/shared/Problem.js';
import { createSession } from '../../src/session/session.js';
import { createSignal } from '../../src/utils/observable.js';
import { createManualClock, createMemoryDisk, createMemoryStorage } from '../support/fakes.js';
import { photoOn } from '../support/outboxRig.js';
import { clerk, supervisor } from '../support/records.js';

const GUIDE_FORM = { name: 'GuideForm', params: { id: 'tower' } };
const TICKET_FORM = { name: 'TicketForm' };
const seen = { 'guides/tower': { notes: 'Door 4411' } };
const author = { ...supervisor, email: 'dana@test.example' };
const unanswered = () => new Promise(() => {});
const doNothing = async () => {};

/** A supervisor's phone with a guide and a ticket half written. */
const aPhoneWithDrafts = async () => {
  const [storage, disk, clock] = [createMemoryStorage(), createMemoryDisk(), createManualClock()];
  const [login, ownProfile] = [createSignal(), createSignal()];
  const quiet = { onChange: createSignal().subscribe };
  const server = { userId: null, refusal: null, profiles: [author, clerk] };
  const reported = [];
  const session = createSession({
    ...{ storage, disk, clock, network: quiet, lifecycle: quiet, newId: randomUUID },
    backend: {
      auth: {
        ...{ onChange: login.subscribe, ready: doNothing, signOut: doNothing },
        userId: () => server.userId,
        signInWithPassword: async () => server.refusal && Promise.reject(server.refusal),
      },
      reader: {
        watch: ({ keep }, range, { onRecords }) =>
          keep === 'me' ? ownProfile.subscribe(onRecords) : () => {},
        page: unanswered,
        totals: unanswered,
        pastServerTime: () => 0,
      },
      writer: { read: async (wanted) => server.profiles.find(({ path }) => path === wanted) },
      call: doNothing,
    },
    imageCache: { clear: doNothing, remove: doNothing },
    crashReports: { identify: () => {} },
    report: (error) => void reported.push(error),
  });
  await storage.setItem('session', JSON.stringify(author));
  await session.start();
  assert.deepEqual(reported, []);

  const { drafts } = session.get().workspace;
  await drafts.keep(GUIDE_FORM, { seen, values: { notes: 'Door 4411, alarm' } });
  await drafts.keep(TICKET_FORM, { values: { title: 'Leak' } });

  const endBy = (cause) =>
    new Promise((resolve) => {
      session.subscribe(resolve);
      cause();
    });
  const signIn = async ({ id, email }) => {
    server.userId = id;
    await session.signInWithPassword({ login: email });
    await clock.pass();
    return session.get().workspace.drafts;
  };
  return {
    ...{ drafts, disk, server, signIn, signOut: session.signOut },
    expire: () => endBy(login.emit),
    deactivate: () => endBy(() => ownProfile.emit([{ ...author, active: false }])),
    held: () =>
      ['4411', 'Leak'].filter((text) => [...storage.values.values()].join().includes(text)),
  };
};

test('after an expired session, a guide’s draft comes back to its author and to nobody else', async () => {
  const { expire, signIn, signOut } = await aPhoneWithDrafts();
  await expire();
  const others = await signIn(clerk);
  assert.deepEqual([others.routes(), others.of(GUIDE_FORM).values], [[], null]);
  await signOut();

  const own = await signIn(author);
  assert.deepEqual(own.routes(), [GUIDE_FORM, TICKET_FORM]);
  const draft = own.of(GUIDE_FORM);
  assert.deepEqual([draft.values, draft.seen], [{ notes: 'Door 4411, alarm' }, seen]);
});

test('at a deactivation, a guide’s draft leaves the phone, and other drafts stay', async () => {
  const { drafts, disk, deactivate, held } = await aPhoneWithDrafts();
  await drafts.addFile(GUIDE_FORM, photoOn(disk));
  await deactivate();
  await drafts.keep(GUIDE_FORM, { values: { notes: 'Door 4411, alarm 9' } });
  assert.deepEqual([held(), disk.files.size], [['Leak'], 0]);
});

for (const [fate, change, left] of [
  ['given another desk role', { role: 'office' }, ['4411', 'Leak']],
  ['demoted', { role: 'field' }, ['Leak']],
  ['deactivated', { active: false }, ['Leak']],
  ['deleted', { active: false, erased: true }, []],
]) {
  test(`the next user’s sign-in keeps only the drafts that an author who was ${fate} may have`, async () => {
    const { server, expire, signIn, held } = await aPhoneWithDrafts();
    await expire();
    assert.deepEqual(held(), ['4411', 'Leak']);
    server.profiles = [{ ...author, ...change }, clerk];
    await signIn(clerk);
    assert.deepEqual(held(), left);
  });
}

test('a refused sign-in discards a guide’s draft only if it shows that its author was deactivated', async () => {
  const { server, expire, signIn, held } = await aPhoneWithDrafts();
  await expire();
  const heldAfter = async (email, details) => {
    server.refusal = new Problem('inactive', details);
    await assert.rejects(signIn({ email }), server.refusal);
    return held();
  };
  // An admin may only have changed their e-mail.
  assert.deepEqual(await heldAfter(author.email, {}), ['4411', 'Leak']);
  assert.deepEqual(await heldAfter('carl@test.example', { isDeactivated: true }), ['4411', 'Leak']);
  assert.deepEqual(await heldAfter(author.email, { isDeactivated: true }), ['Leak']);
});

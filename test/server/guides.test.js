import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { followGrants, regrant } from '../../functions/src/guides/grants.js';
import { importClients } from '../../functions/src/imports/importClients.js';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';
import { loadOldCompany, migrateCompany, oldRecord } from '../support/format1.js';
import { LEAST_INPUT } from '../support/records.js';
import { openRules } from '../support/rules.js';

const { company, server, trigger, change } = openDirectServer('demo-guides');
const rules = await openRules('demo-guide-rules');
await company.reset();
const [dana, maria, jose] = await Promise.all(
  ['supervisor', 'field', 'field'].map((role) => company.person(role)),
);

const openSite = async () => {
  const site = await trigger(await company.site(dana, { id: 'client' }));
  const path = `guides/${site.id}`;
  return {
    site,
    path,
    guide: () => company.read(path),
    readers: async () => (await company.read(path)).reader_ids,
    order: (facts) => company.order(dana, { site_id: site.id, assignee_ids: [maria.id], ...facts }),
  };
};

test('a guide opens with the work, and stays open while any is left', async () => {
  const { site, order, readers } = await openSite();
  const tonight = await trigger(await order());
  assert.deepEqual(await readers(), [maria.id]);
  const ticket = await trigger(
    await company.ticket(dana, { site_id: site.id, assignee_id: maria.id }),
  );
  await change(tonight, { status: 'completed' });
  assert.deepEqual(await readers(), [maria.id]);
  await change(ticket, { assignee_id: jose.id });
  assert.deepEqual(await readers(), [jose.id]);
});

test('events that repeat and come in any order leave the readers that the work calls for', async () => {
  const [here, there] = [await openSite(), await openSite()];
  const versions = [null, await company.read((await here.order()).path)];
  for (const fields of [{ assignee_ids: [jose.id] }, { site_id: there.site.id }]) {
    await followGrants(server, { before: versions.at(-2), after: versions.at(-1) });
    await company.update(versions[1], fields);
    versions.push(await company.read(versions[1].path));
  }
  const deliver = (at) => followGrants(server, { before: versions[at - 1], after: versions[at] });
  for (const events of [[3], [2], [1], [1, 2, 3, 1]]) {
    await Promise.all(events.map(deliver));
    assert.deepEqual([await here.readers(), await there.readers()], [[], [jose.id]]);
  }
});

test('a grant that is written after its job was cancelled does not stand', async () => {
  const { path, order, readers } = await openSite();
  const tonight = await order();
  const { db } = server;
  const slowBatch = () => {
    const batch = db.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => change(tonight, { status: 'cancelled' }).then(commit);
    return batch;
  };
  const slowDb = { doc: db.doc.bind(db), collection: db.collection.bind(db), batch: slowBatch };
  await regrant({ db: slowDb }, path, Date.now());
  assert.deepEqual([(await company.read(tonight.path)).status, await readers()], ['cancelled', []]);
});

test('a regular crew’s night costs two reads and no write, and the sweep ends what has run out', async () => {
  const { order, guide, readers } = await openSite();
  const night = (days) => order({ scheduled_start: Date.now() + days * DAY });
  const [tonight] = await Promise.all([...Array(10).keys()].map(night));
  await trigger(tonight);
  const granted = await guide();

  let [reads, queries] = [0, 0];
  const counting = {
    db: {
      doc: (path) => (reads += 1) && server.db.doc(path),
      collection: (path) => (queries += 1) && server.db.collection(path),
    },
  };
  const [started, completed] = ['in_progress', 'completed'].map((status) => ({
    ...tonight,
    status,
  }));
  const last = await night(10);
  for (const [before, after] of [
    [tonight, started],
    [started, completed],
    [null, last],
  ]) {
    await followGrants(counting, { before, after });
  }
  assert.deepEqual([reads, queries, await guide()], [2, 0, granted]);

  await sweep(server, granted.next_at);
  assert.deepEqual([await readers(), (await guide()).next_at], [[maria.id], last.due_at + DAY]);
  await sweep(server, last.due_at + DAY);
  assert.deepEqual([await readers(), (await guide()).next_at], [[], null]);
});

test('only desk staff write notes, two people’s edits are judged by field, and the words go nowhere else', async () => {
  const { site, guide, order } = await openSite();
  const [blank, clerk] = [await guide(), await company.person('office')];
  const write = (actor, values) =>
    changeOn(server, actor, site, 'editGuide', { guide: blank, ...values });
  const answers = [
    await write(dana, { notes: 'Alarm 9X71' }),
    await write(clerk, { notes: 'No alarm', notes_es: 'Alarma 9X71' }),
    await write(jose, { notes: 'Mine' }),
  ];
  assert.deepEqual(
    answers.map(({ outcome }) => outcome),
    ['applied', 'conflict', 'refused'],
  );
  assert.doesNotMatch(JSON.stringify(answers[2]), /9X71/);
  const { notes, notes_es } = await trigger(blank, blank);
  assert.deepEqual([notes, notes_es], ['Alarm 9X71', 'Alarma 9X71']);

  await trigger(await order());
  for (const name of ['sites', 'workOrders', 'activity', 'notifications', 'hints', 'receipts']) {
    const { docs } = await company.db.collectionGroup(name).get();
    assert.doesNotMatch(JSON.stringify(docs.map((each) => each.data())), /9X71/, name);
  }
});

test('a guide’s photo is signed and shown only to the guide’s readers, whoever took it', async () => {
  const { guide, order } = await openSite();
  const tonight = await trigger(await order());
  // José took it while he was a supervisor.
  const photo = await company.photo(jose, await guide());
  const signer = { ...server, bucket: { signDownload: (key) => key } };
  const isSigned = (person) =>
    signMedia(signer, { key: photo.path, intent: 'read' }, person).then(
      Boolean,
      ({ code }) => code,
    );
  assert.deepEqual(await Promise.all([dana, maria, jose].map(isSigned)), [true, true, 'forbidden']);
  await change(tonight, { status: 'completed' });
  assert.equal(await isSigned(maria), 'forbidden');

  const caption = (actor) =>
    changeOn(server, actor, photo, 'editCaptions', { caption_es: 'Panel' });
  assert.equal((await caption(dana)).record.caption_es, 'Panel');
  for (const { outcome, record } of [
    await caption(jose),
    await changeOn(server, jose, photo, 'delete'),
  ]) {
    assert.deepEqual([outcome, record], ['refused', null]);
  }
  const clerk = await company.person('office');
  assert.equal((await changeOn(server, clerk, photo, 'delete')).record.deleted, true);
});

test('the rules let no phone write guides or put notes on a site, and keep photos from their taker', async () => {
  const { company: staged, as } = rules;
  const [admin, field] = await Promise.all(
    ['admin', 'field'].map((id) => staged.person(id, { id })),
  );
  await staged.set('guides/open', { reader_ids: ['field'] });
  const taken = await staged.photo(field, await staged.set('guides/shut', { reader_ids: [] }));
  const create = (person, path, input, more) =>
    as(person.id).create(path, { ...newRecordFields(path, input, person), ...more });

  assert.ok(await create(admin, 'sites/one', LEAST_INPUT.sites));
  assert.ok(await create(admin, 'guides/open/photos/one', LEAST_INPUT.photos));
  const attempts = [
    create(admin, 'sites/two', LEAST_INPUT.sites, { notes: 'Alarm 4471' }),
    create(field, 'guides/open/photos/two', LEAST_INPUT.photos),
    as('field').get(taken.path),
    as('field').update(taken.path, { caption: 'Wrong door' }),
    ...['admin', 'field'].flatMap((id) => [
      as(id).set('guides/new', { reader_ids: [id] }),
      as(id).update('guides/shut', { reader_ids: [id] }),
      as(id).remove('guides/open'),
    ]),
  ];
  assert.deepEqual(
    await Promise.all(attempts),
    attempts.map(() => false),
  );
});

test('an imported site’s notes go to its guide', async () => {
  const site = { name: 'Imported', address: '2 Elm St', notes: 'Lockbox 12' };
  await importClients(server, [{ client: { name: 'Elm', contacts: [] }, site }], dana);
  const [stored] = await company.all('sites', ['name', '==', site.name]);
  await trigger(stored);
  assert.deepEqual(
    [stored.notes, (await company.read(`guides/${stored.id}`)).notes],
    [undefined, site.notes],
  );
});

test('a guide is dated when its words change, and not when its readers do', async () => {
  const { path, guide, order, readers } = await openSite();
  assert.equal((await trigger({ path }).then(guide)).written_at, undefined);
  const written = await change({ path }, { notes_es: 'Puerta 4471' }).then(guide);
  assert.equal(written.written_at, written.updated_at);

  await trigger(await order());
  await trigger({ path }, written);
  assert.deepEqual([await readers(), (await guide()).written_at], [[maria.id], written.written_at]);
});

test('the migration moves every site’s notes, and opens them for today’s work only', async () => {
  await loadOldCompany(company);
  for (const order of await company.all('workOrders')) {
    await company.update(order, { due_at: order.id === 'harbor-tonight' ? Date.now() + HOUR : 1 });
  }
  const ticketAt = (site_id, assignee_id, facts) => ({
    site_id,
    assignee_id,
    status: 'open',
    ...facts,
  });
  for (const ticket of await company.all('tickets'))
    await company.update(ticket, { assignee_id: null });
  await company.update({ path: 'tickets/leak' }, ticketAt('kessler-suite', 'linh'));
  await company.update(
    { path: 'tickets/salt' },
    ticketAt('prairie-loop', 'tasha', { changed_by: { site_id: 'tasha' } }),
  );
  await regrant(server, 'guides/elmwood-main', Date.now());
  await migrateCompany(company);

  const readers = { 'harbor-tower': ['jose', 'maria'], 'kessler-suite': ['linh'] };
  for (const site of await company.all('sites')) {
    const guide = await company.read(`guides/${site.id}`);
    assert.deepEqual(
      ['notes' in site, guide.notes, guide.written_at > 0, guide.reader_ids],
      [false, oldRecord(site.path).notes, true, readers[site.id] ?? []],
    );
    await regrant(server, guide.path, Date.now());
    assert.deepEqual(await company.read(guide.path), guide);
  }
});

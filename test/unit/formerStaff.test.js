import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pagesRevisedFor, withFormerStaff } from '../../domain/kinds/formerStaff.js';
import { withPeople } from '../../src/hooks/directory/withPeople.js';
import { readDirectories } from '../../src/hooks/hours/readDirectories.js';
import { readWhole } from '../../src/sync/reads/whole.js';
import { createCopyRig, many } from '../support/copyRig.js';
import { failure } from '../support/fakes.js';
import { personWith } from '../support/records.js';

const leaver = (id, facts) => ({
  ...personWith('field', id),
  ...{ full_name: id, active: false, erased: false, ...facts },
});
const sizesOf = (pages) => pages.map(({ path, people }) => [path, people.length]);

test('a full page runs on to the next, and only a page that changes is written', () => {
  const pages = pagesRevisedFor(
    [],
    many(1501, (at) => leaver(`p${at}`)),
  );
  assert.deepEqual(sizesOf(pages), [
    ['formerStaff/0', 1500],
    ['formerStaff/1', 1],
  ]);
  assert.deepEqual(pagesRevisedFor(pages, [leaver('p3'), leaver('new', { active: true })]), []);

  const swapped = pagesRevisedFor(pages, [leaver('p3', { active: true }), leaver('new')]);
  assert.deepEqual(sizesOf(swapped), [['formerStaff/0', 1500]]);
  const [renamed] = pagesRevisedFor(pages, [leaver('p1500', { full_name: 'Ana' })]);
  assert.deepEqual(
    [renamed.number, renamed.people.map(({ full_name }) => full_name)],
    [1, ['Ana']],
  );
});

test('a profile stands in place of its listing, and the erased come last', () => {
  const pages = pagesRevisedFor([], [leaver('Zoe'), leaver('Ben'), leaver('Cy', { erased: true })]);
  const everyone = withFormerStaff([leaver('Ben', { active: true }), leaver('Ana')], pages);
  assert.deepEqual(
    everyone.map(({ id, active }) => `${id} ${active}`),
    ['Ana false', 'Ben true', 'Zoe false', 'Cy false'],
  );
});

const supervisor = { ...personWith('supervisor'), erased: false };
const pagesOf = (...profiles) =>
  pagesRevisedFor([], profiles).map((page) => ({ ...page, id: `${page.number}` }));

const exportedStaffOf = async (rig) => {
  const read = (specs) => readWhole(rig.services.backend.reader, specs);
  const { staff } = await readDirectories(read, rig);
  return staff.map(({ full_name, active }) => `${full_name} ${active}`);
};

test('an export names someone who has left and is not listed yet', async () => {
  const rig = await createCopyRig(supervisor, [leaver('Ben', { active: true })]);
  rig.server.seed(pagesOf(leaver('Zoe')));
  await rig.readsOf(() => rig.server.write('profiles/Ben', { active: false }));
  assert.deepEqual(await exportedStaffOf(rig), ['Ben false', 'Me true', 'Zoe false']);
});

test('an export by a phone that has yet to catch up names nobody who was erased meanwhile', async () => {
  const rig = await createCopyRig(supervisor, [leaver('Ben', { active: true })]);
  await rig.relaunchOffline();
  const erased = leaver('Ben', { full_name: 'Former employee', erased: true });
  rig.server.seed([erased, ...pagesOf(erased)]);
  // Requests get through before the listeners are back.
  rig.server.isReachable = true;
  assert.deepEqual(await exportedStaffOf(rig), ['Me true', 'Former employee false']);
});

test('a report waits for the former staff whom it names, and is made without them offline', async () => {
  const rig = await createCopyRig(supervisor, [leaver('Ben'), leaver('Zoe')]);
  const namesOf = (...ids) =>
    withPeople((personOf) => ids.map((id) => personOf(id)?.full_name), rig);
  assert.equal(rig.copy.find('profiles/Ben'), undefined);
  assert.deepEqual(await namesOf(supervisor.id, 'Ben', null), ['Me', 'Ben', undefined]);

  rig.server.beforeReply = () => Promise.reject(failure('unavailable'));
  await assert.rejects(namesOf('Zoe'), { code: 'unavailable' });
  await rig.settle();
  await rig.relaunchOffline();
  assert.deepEqual(await namesOf('Ben', 'Zoe'), ['Ben', undefined]);
});

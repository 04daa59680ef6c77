import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pagesRevisedFor, withFormerStaff } from '../../domain/kinds/formerStaff.js';
import { many } from '../support/copyRig.js';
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

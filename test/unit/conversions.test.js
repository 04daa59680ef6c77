import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { convertPhone } from '../../conversions/phone.js';
import { STEPS } from '../../conversions/steps.js';
import { FORMAT } from '../../domain/records/format.js';
import { kindOf } from '../../domain/records/registry.js';
import { openDrafts } from '../../src/sync/drafts.js';
import { PHONE_USERS, oldRecord, openOldPhone, openUpgradedPhone } from '../support/format1.js';

// A made-up step that uses each thing a step can do on a phone.
const sampleStep = {
  records: {
    profiles: ({ phone, ...profile }) => profile,
    sites: ({ address, ...site }) => site,
    files: (file) => ({ ...file, pages: 1 }),
  },
  operations: {
    comments: (comment) => [comment, { ...comment, id: `${comment.id}-again` }],
    tasks: () => [],
  },
  drafts: { SiteForm: (draft) => ({ ...draft, route: { ...draft.route, name: 'PlaceForm' } }) },
};

const draftsOf = (phone, id) =>
  openDrafts({ ...phone, user: oldRecord(`profiles/${id}`), report: assert.ifError });

const textsIn = (value) =>
  typeof value === 'string' ? value.split('\n') : Object.values(value ?? {}).flatMap(textsIn);

test('every queued change and notice is converted, and names an action that exists today', async () => {
  const [old, upgraded] = [await openOldPhone(), await openUpgradedPhone()];
  const noticesIn = (phone) => new Set(phone.valuesUnder('outbox/').map(({ loss }) => loss?.id));
  assert.deepEqual(noticesIn(upgraded), noticesIn(old));
  for (const { format, type, path, action } of upgraded.valuesUnder('outbox/')) {
    assert.equal(format, FORMAT);
    assert.ok(type !== 'change' || kindOf(path).actions[action], `${path} has no ${action}`);
  }
});

test('every draft opens, with all that was typed and picked', async () => {
  const [old, upgraded] = [await openOldPhone(), await openUpgradedPhone()];
  for (const id of PHONE_USERS) {
    const drafts = await draftsOf(upgraded, id);
    const kept = textsIn(
      drafts
        .routes()
        .map(drafts.of)
        .map(({ values, texts }) => [values, texts]),
    ).join('\n');
    const typed = textsIn(old.valuesUnder(`draft/1/${id}/`).map(({ values }) => values));
    const phrases = typed.filter((text) => /[ /]/.test(text));
    assert.ok(phrases.length > 0);
    assert.deepEqual(
      phrases.filter((phrase) => !kept.includes(phrase)),
      [],
    );
  }
  assert.deepEqual([upgraded.valuesUnder('draft/1/'), upgraded.valuesUnder('copy/1/')], [[], []]);
});

test('an unsent comment is back in its job’s comment box', async () => {
  const drafts = await draftsOf(await openUpgradedPhone(), 'maria');
  const { values, texts } = drafts.of({ name: 'Order', params: { id: 'clinic-next' } });
  assert.deepEqual([values, texts], [null, { comment: 'I will need the side door key' }]);
});

test('a queued profile edit keeps only what its user changed, also when a second undoes it', async () => {
  const { storage, valuesUnder } = await openOldPhone();
  const edits = () =>
    valuesUnder('outbox/maria/')
      .filter(({ values }) => 'phone' in values)
      .sort((a, b) => a.order - b.order);
  const [[edit], [{ phone }]] = [edits(), valuesUnder('session')];
  const undo = { ...edit, id: 'undo', order: edit.order + 0.5, values: { ...edit.values, phone } };
  await storage.setItem('outbox/maria/undo', JSON.stringify(undo));
  await convertPhone({ storage, report: assert.ifError });
  assert.deepEqual(
    edits().map(({ values }) => values),
    [{ phone: edit.values.phone }, { phone }],
  );
});

test('a step reaches the session, kept files, drafts and the outbox', async () => {
  const phone = await openUpgradedPhone([sampleStep]);
  assert.equal('phone' in phone.valuesUnder('session')[0], false);
  assert.equal(phone.valuesUnder('downloads/')[0].file.pages, 1);

  const draft = (await draftsOf(phone, 'priya')).of({
    name: 'PlaceForm',
    params: { id: 'harbor-tower' },
  });
  assert.equal(draft.values.notes, 'The dock code is now 9035.');
  assert.equal('address' in draft.seen['sites/harbor-tower'], false);

  const queue = phone.valuesUnder('outbox/maria/').sort((a, b) => a.order - b.order);
  const [comment, again, next] = queue.slice(queue.findIndex(({ values }) => values.body));
  assert.deepEqual([again.id, next.values.status], [`${comment.id}-again`, 'completed']);
  assert.equal(
    queue.some(({ path }) => path.startsWith('tasks/')),
    false,
  );
});

test('a conversion that is cut off after any write ends the same at the next launch', async () => {
  const { storage: whole } = await openUpgradedPhone([sampleStep]);
  for (let allowed = 0, wasCut = true; wasCut; allowed += 1) {
    const { storage } = await openOldPhone();
    let left = allowed;
    const mortal =
      (name) =>
      async (...inputs) => {
        if ((left -= 1) < 0) throw new Error('The app was ended.');
        return storage[name](...inputs);
      };
    const writes = ['setItem', 'multiSet', 'removeItem', 'multiRemove'];
    const dying = { ...storage, ...Object.fromEntries(writes.map((name) => [name, mortal(name)])) };
    await convertPhone({ storage: dying, report: () => {} }, [sampleStep]);
    wasCut = left < 0;
    await convertPhone({ storage, report: assert.ifError }, [sampleStep]);
    assert.deepEqual(storage.values, whole.values);
  }
});

test('a damaged value is reported and left as it is, and spoils no other', async () => {
  const { storage, valuesUnder } = await openOldPhone();
  await storage.setItem('outbox/carl/torn', '{"type":"cre');
  const reports = [];
  await convertPhone({ storage, report: (error) => reports.push(error) });
  assert.deepEqual(
    [reports.length, await storage.getItem('outbox/carl/torn')],
    [1, '{"type":"cre'],
  );
  assert.ok(valuesUnder('outbox/maria/').every(({ format }) => format === FORMAT));
});

test('every file in conversions/steps is in the list', async () => {
  for (const name of readdirSync('conversions/steps')) {
    const exported = Object.values(await import(`../../conversions/steps/${name}`));
    assert.ok(
      exported.some((step) => STEPS.includes(step)),
      `${name} is not in steps.js`,
    );
  }
});

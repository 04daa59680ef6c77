import {
  loadOldCompany,
  migrateCompany,
  oldRecord,
  openOldPhone,
} from '../../test/support/format1.js';
import { expect, test } from '../support/fixtures.js';

const TYPED = {
  maria: ['Flickering light in the stairwell', 'Return the ladder'],
  dana: ['Weekend touch-up', 'Vacuum the mats'],
  priya: ['The dock code is now 9035.', 'Closed on Fridays.', 'Bond.pdf'],
};

/** Relaunches a signed-in phone with what version 1.1.0 had stored for its user. */
const upgrade = async (phone, id) => {
  const { storage, disk } = await openOldPhone();
  const entries = [...storage.values].filter(([key]) => key.includes(`/${id}/`));
  const files = [...disk.files.keys()].map((uri) => uri.replace('documents', ''));
  await phone.page.evaluate(
    async (old) => {
      const cache = await caches.open('disk');
      await Promise.all(old.files.map((name) => cache.put(name, new Response('bytes'))));
      old.entries.forEach((entry) => localStorage.setItem(...entry));
    },
    { files, entries: [...entries, ['session', JSON.stringify(oldRecord(`profiles/${id}`))]] },
  );
  await phone.launch('/');
};

// Screens further down the stack count too.
const wordsOn = ({ page }) =>
  page.evaluate(() =>
    [
      document.body.textContent,
      ...[...document.querySelectorAll('input, textarea')].map(({ value }) => value),
    ].join(),
  );

test('after an upgrade, unsaved forms are back and unsent work arrives', async ({
  company,
  phoneOf,
}) => {
  await loadOldCompany(company);
  await migrateCompany(company);
  for (const [id, phrases] of Object.entries(TYPED)) {
    const phone = await phoneOf(oldRecord(`profiles/${id}`));
    await upgrade(phone, id);
    for (const phrase of phrases) await expect.poll(() => wordsOn(phone)).toContain(phrase);
  }
  await expect
    .poll(() => company.read('workOrders/harbor-tonight'))
    .toMatchObject({ status: 'completed' });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../../domain/files/media.js';
import { DAY, MINUTE } from '../../domain/time/durations.js';
import { spendAllowance } from '../../functions/src/media/allowance.js';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { waitOutDayChange } from '../support/dayChange.js';
import { openDirectServer } from '../support/directServer.js';
import { LEAST_INPUT } from '../support/records.js';

const { company, server } = openDirectServer('demo-upload-limit');
await company.reset();
server.bucket = { has: async () => false, signUpload: async () => ({ url: 'signed' }) };

const addLargest = (person) =>
  company.add('files', person, { ...LEAST_INPUT.files, size_bytes: MAX_UPLOAD_BYTES });

const ask = (person, { path }) =>
  signMedia(server, { key: path, intent: 'write' }, person).then(
    ({ url }) => url,
    ({ code }) => code,
  );

test('of 60 uploads of 25 MB, one person gets 40 today and the rest on another day', async () => {
  await waitOutDayChange(MINUTE);
  const [cleaner, colleague] = await Promise.all([
    company.person('field'),
    company.person('field'),
  ]);
  const files = await Promise.all(Array.from({ length: 60 }, () => addLargest(cleaner)));
  const answers = await Promise.all(files.map((file) => ask(cleaner, file)));
  const given = (answer) => files.filter((file, index) => answers[index] === answer);
  assert.deepEqual([given('signed').length, given('uploadLimit').length], [40, 20]);

  assert.equal(await ask(cleaner, given('signed')[0]), 'signed', 'A retry is not counted again');
  assert.equal(await ask(colleague, await addLargest(colleague)), 'signed');
  await assert.doesNotReject(spendAllowance(server, given('uploadLimit')[0], Date.now() + 2 * DAY));
});

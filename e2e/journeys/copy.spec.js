import { DAY } from '../../domain/time/durations.js';
import { expect, photoFile, test } from '../support/fixtures.js';

test('a picker that is opened before its directory has arrived fills', async ({
  company,
  phoneOf,
}) => {
  const phone = await phoneOf(await company.person('supervisor'));
  await phone.loseSignal();
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('copy/')) delete localStorage[key];
  });
  await company.person('field', { full_name: 'Maria Lopez' });
  await phone.launch('/tickets');
  await phone.tap('New ticket');
  await phone.tap(/^Assignee/);
  await expect(phone.sheet()).toBeVisible();
  await phone.regainSignal();
  await phone.choose(/^Maria Lopez/);
  await expect(phone.button(/^Assignee.*Maria Lopez/)).toBeVisible();
});

test('a file that the office hides leaves a cleaner’s phone, with no screen showing it', async ({
  company,
  phoneOf,
}) => {
  const [maria, clerk] = [await company.person('field'), await company.person('office')];
  const { buffer: bytes, mimeType: mime } = await photoFile();
  const file = await company.file(clerk, { name: 'Key box.jpg', mime, bytes });
  const phone = await phoneOf(maria);
  await phone.openFromMore('Files');
  await phone.tapText('Company');
  await phone.tapText(file.name);
  for (const words of [file.name, 'folders/field-']) await phone.hasStored(words);
  await phone.launch('/');

  await company.update(file, { field_visible: false });
  await expect.poll(phone.stored).not.toContain(file.name);
  await expect.poll(phone.stored).toMatch(/"empty\W+true/);
  await phone.loseSignal();
  await phone.launch('/files');
  await phone.sees('Upload a file');
  await phone.doesNotSee('Company');
  expect((await phone.filesOnDisk()).join()).not.toContain(file.id);
});

test('a long thread shows its newest comments, and a former colleague’s name', async ({
  company,
  phoneOf,
}) => {
  const maria = await company.person('field');
  const longAgo = Date.now() - 30 * DAY;
  const { id, path, ...dana } = await company.person('field', { full_name: 'Dana Reyes' });
  await company.set(path, { ...dana, active: false, updated_at: longAgo });
  const ticket = await company.ticket(maria);
  await Promise.all(
    Array.from({ length: 35 }, (_, at) =>
      company.set(`${ticket.path}/comments/c${at}`, {
        author_id: at === 34 ? id : maria.id,
        body: `Remark ${at}`,
        created_at: longAgo + at,
        updated_at: longAgo + at,
      }),
    ),
  );

  const phone = await phoneOf(maria);
  await phone.launch(`/tickets/${ticket.id}`);
  await phone.sees('Dana Reyes');
  await phone.hasStored('Remark 34');
  expect(await phone.stored()).not.toContain('Remark 0');
  await phone.tap('Show earlier comments');
  await phone.sees('Remark 0');
  await expect(phone.button('Show earlier comments')).toHaveCount(0);
});

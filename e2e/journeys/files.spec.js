import { readFile, writeFile } from 'node:fs/promises';
import { writePdf } from '../../dev/demo/documents.js';
import { expect, inDays, photoFile, test } from '../support/fixtures.js';

const pdfFile = async (name) => ({
  name,
  mimeType: 'application/pdf',
  buffer: await writePdf({ name: 'Insurance' }),
});

test('acceptance 10: a certificate that expires in 20 days has a badge and a reminder', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const phone = await phoneOf(priya);
  await phone.openFromMore('Files');
  await phone.tap('Upload a file');
  await phone.giveFiles('Choose file', {
    name: 'empty.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(0),
  });
  await phone.sees(/That file is empty/);
  await phone.giveFiles('Choose file', await pdfFile('Póliza #1 (50%).pdf'));
  await phone.choose('Certificate');
  await phone.pickDay('Expiry date', inDays(20));
  await phone.tap('Save');
  await phone.sees('Keep offline');

  await phone.back();
  await phone.sees('Needs attention');
  await phone.sees('Expires in 20 days');
  await expect(phone.row('Company')).toContainText('1 file');
  await expect
    .poll(() => company.notificationsOf(priya))
    .toMatchObject([{ type: 'due_soon', title: 'File: Póliza #1 (50%).pdf' }]);
});

test('a certificate is found, previewed, kept offline and shared with no signal', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const { buffer: bytes } = await pdfFile();
  const file = await company.file(priya, {
    name: 'Liability insurance.pdf',
    category: 'certificate',
    expires_on: inDays(-1),
    bytes,
  });
  await company.file(priya, {
    name: 'Insurance contract.pdf',
    category: 'contract',
    field_visible: false,
  });
  const phone = await phoneOf(await company.person('field'));
  await phone.openFromMore('Files');
  await phone.sees('Expired');
  await expect(phone.row('Company')).toContainText('1 file');
  await phone.type('Search by name', 'insur');
  await expect(phone.rows()).toHaveText([/Liability insurance/]);
  await phone.tapText(file.name);
  await phone.toggle('Keep offline');
  await phone.sees('On this phone');

  await phone.loseSignal();
  await phone.launch('/offline-files');
  await phone.tapText(file.name);
  await phone.tap('Preview');
  await expect(phone.page.getByTitle(file.name)).toBeVisible();
  // By its name, because a browser with no PDF viewer downloads the preview too.
  const isShared = (download) => download.suggestedFilename() === 'Liability-insurance.pdf';
  const sharing = phone.page.waitForEvent('download', isShared);
  await phone.tap('Share');
  expect(await readFile(await (await sharing).path())).toEqual(bytes);

  await company.update(file, { field_visible: false });
  await phone.regainSignal();
  await phone.sees('This is no longer available');
  await expect.poll(phone.filesOnDisk).toEqual([]);
});

test('renewing makes the old certificate history, and deleting removes the bytes', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const old = await company.file(priya, { category: 'certificate', expires_on: inDays(10) });
  const phone = await phoneOf(priya);
  await phone.tap('Files expiring or expired: 1');
  await phone.tapText(old.name);
  await phone.tapText('Renew');
  await phone.giveFiles('Take photo', await photoFile());
  await phone.sees('photo.jpg');
  await phone.tap('Save');
  await phone.sees('This is required.');
  await phone.pickDay('Expiry date', inDays(-1));
  await phone.tap('Save');
  await phone.confirm('Change the date');
  await phone.pickDay('Expiry date', inDays(375));
  await phone.giveFiles('Choose file', await photoFile('New policy.jpg'));
  await phone.tap('Use the new name');
  await phone.tap('Save');
  await phone.sees(/^Valid until/);
  await phone.sees('Earlier versions');
  await phone.sees(/^Expiry date: /);

  await phone.tap('Preview');
  await expect(phone.page.getByRole('img', { name: 'New policy.jpg' })).toBeVisible();
  await phone.back();
  await phone.tap('Delete file');
  await phone.confirm('Delete file');
  await expect.poll(company.mediaKeys).toEqual([old.path]);
  await phone.sees('Expires in 10 days');
});

test('an upload survives a restart and can be cancelled, and one over 25 MB is refused', async ({
  company,
  phoneOf,
}, testInfo) => {
  const phone = await phoneOf(await company.person('office'));
  const huge = testInfo.outputPath('huge.pdf');
  await writeFile(huge, Buffer.alloc(25 * 1024 * 1024 + 1));
  await phone.openFromMore('Files');
  await phone.loseSignal();
  await phone.tap('Upload file');
  await phone.giveFiles('Choose file', huge);
  await phone.sees('That file is 25.1 MB, and the limit is 25 MB.');
  await phone.giveFiles('Choose file', await pdfFile('Terms.pdf'));
  await phone.sees('Terms.pdf');
  await phone.choose('Contract');
  await phone.tap('Save');
  await phone.sees('Supervisors, office and admins');

  await phone.launch();
  await phone.sees(/^Waiting to upload/);
  await phone.tap('Cancel upload');
  await phone.confirm('Cancel upload');
  await phone.sees('Offline · 2 changes waiting');
  await phone.regainSignal();
  await expect.poll(phone.filesOnDisk).toEqual([]);
  expect(await company.mediaKeys()).toEqual([]);
});

const officePhoneWithSecrets = async (company, phoneOf) => {
  const priya = await company.person('office');
  await company.file(priya, {
    name: 'Secret contract.pdf',
    field_visible: false,
    expires_on: inDays(5),
  });
  await company.rfp(priya, { title: 'Secret RFP' });
  const phone = await phoneOf(priya);
  await phone.hasStored('Secret RFP');
  await phone.openFromMore('Files');
  await phone.tapText('Company');
  await phone.tapText('Secret contract.pdf');
  await phone.toggle('Keep offline');
  await phone.sees('On this phone');
  return { priya, phone };
};

test('after an office user signs out, nothing of theirs shows or stays for a cleaner', async ({
  company,
  phoneOf,
}) => {
  const { priya, phone } = await officePhoneWithSecrets(company, phoneOf);
  await company.task(priya, { title: 'Secret task' });
  await phone.hasStored('Secret task');
  for (let steps = 0; steps < 3; steps += 1) await phone.back();
  await phone.signOut();
  await phone.signIn(await company.person('field'));
  await phone.openTab('Tasks');
  await phone.sees('No tasks yet');
  await phone.openFromMore('Files');
  await phone.sees('No files yet');
  expect((await phone.stored()) + (await phone.page.content())).not.toContain('Secret');
  expect(await phone.filesOnDisk()).toEqual([]);
});

test('a user demoted to field loses RFPs and contracts from the phone', async ({
  company,
  phoneOf,
}) => {
  const { priya, phone } = await officePhoneWithSecrets(company, phoneOf);
  await phone.hasStored('File: Secret contract.pdf');
  await company.update(priya, { role: 'field' });
  await expect.poll(() => company.notificationsOf(priya)).toEqual([]);
  await phone.sees('This is no longer available');
  await expect.poll(phone.stored).not.toContain('Secret');
  await expect.poll(phone.filesOnDisk).toEqual([]);
});

test('a file that was hidden stays hidden whatever category is tapped next', async ({
  company,
  phoneOf,
}) => {
  const maria = await company.person('field', { full_name: 'María Santos' });
  const phone = await phoneOf(maria);
  await phone.openFromMore('Files');
  await phone.tap('Upload file');
  await phone.giveFiles('Choose file', await pdfFile('Signed.pdf'));
  await phone.sees('Signed.pdf');
  await phone.toggle('Field staff can see it');
  await phone.choose('Certificate');
  await phone.tap('Save');
  await phone.sees('María Santos, supervisors, office and admins');
  await phone.sees('Keep offline');
  expect(await company.all('files')).toMatchObject([{ field_visible: false }]);
  await phone.back();
  await expect(phone.row('Company')).toContainText('1 file');
});

test('a kept safety sheet is found offline until its renewal is kept in its place', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const old = await company.file(priya, { name: 'Safety sheet 2026.pdf' });
  const phone = await phoneOf(await company.person('field'));
  await phone.launch(`/${old.path}`);
  await phone.toggle('Keep offline');
  await phone.sees('On this phone');

  const downloads = /\/media\/files\//;
  await phone.context.route(downloads, (route) => route.abort());
  const links = { replaces_id: old.id, original_id: old.id };
  const renewal = await company.file(priya, { name: 'Safety sheet 2027.pdf', ...links });
  await company.update(old, { successor_id: renewal.id, superseded: true });
  await phone.hasStored(renewal.name);
  await phone.loseSignal();
  await phone.launch('/files');
  await phone.tapText('Company');
  await expect(phone.row(old.name)).toContainText('On this phone');
  await phone.back();
  await phone.type('Search by name', 'safety');
  await expect(phone.row(old.name)).toContainText('Newer version exists');

  await phone.context.unroute(downloads);
  await phone.regainSignal();
  await expect(phone.rows()).toHaveText([/Safety sheet 2027.*On this phone/]);
});

test('staff certificate: the office finds who lacks one, and only its holder sees it', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const [maria, jose] = await Promise.all(
    ['María Santos', 'José Muñoz'].map((full_name) => company.person('field', { full_name })),
  );
  const lapsed = await company.file(priya, {
    name: 'Ladder safety.pdf',
    person_id: jose.id,
    expires_on: inDays(-1),
  });
  const office = await phoneOf(priya);
  await office.openFromMore('Files');
  await office.tapText('Staff certificates');
  await office.tapText('Valid for 0 of 2');
  await expect(office.rows()).toHaveText([/María Santos.*None on file/, /José Muñoz.*Expired/]);
  await office.tapText('María Santos');
  await office.giveFiles('Take photo', await photoFile());
  await office.sees('photo.jpg');
  await office.pickDay('Expiry date', inDays(20));
  await office.tap('Save');
  await office.sees('Keep offline');
  await office.back();
  await office.sees('Without a valid one: 1');

  const phone = await phoneOf(maria);
  await phone.tapText('File: Ladder safety');
  await phone.sees('María Santos, supervisors, office and admins');
  await phone.tapText('María Santos');
  await phone.sees('Certificates and files');
  await phone.sees('Expires in 20 days');
  await phone.launch(`/employees/${jose.id}`);
  await phone.sees('José Muñoz');
  await phone.doesNotSee('Certificates and files');
  await phone.launch('/files');
  await phone.type('Search by name', 'ladder');
  await expect(phone.rows()).toHaveText([/María Santos/]);
  expect(await phone.stored()).not.toContain(lapsed.id);
});

test('an unsaved upload comes back in its own form, not in one that a link opened', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const hidden = await company.file(priya, { field_visible: false });
  const phone = await phoneOf(priya);
  await phone.launch('/edit/file');
  await phone.type('Name', 'Half typed');
  await phone.hasStored('Half typed');
  await phone.launch(`/edit/file/${hidden.id}`);
  await expect(phone.field('Name')).toHaveValue('Half typed');
  await phone.sees('Upload file');
});

import { PDFDocument } from 'pdf-lib';
import { withThumbnail } from '../../dev/demo/pictures.js';
import { buildRecord } from '../../dev/demo/seeder.js';
import { thumbnailKeyOf } from '../../domain/files/thumbnails.js';
import { addresses } from '../../test/support/addresses.js';
import { many } from '../../test/support/copyRig.js';
import { LEAST_INPUT } from '../../test/support/records.js';
import { FINISH, reportOn } from '../../test/support/reports.js';
import { expect, photoFile, test } from '../support/fixtures.js';
import { downloadsOf, photograph, totalOf } from '../support/photographs.js';

const crewOn = async (company, facts) => {
  const [dana, maria] = [await company.person('supervisor'), await company.person('field')];
  const order = await company.order(dana, {
    ...{ status: 'in_progress', started_at: Date.now(), assignee_ids: [maria.id] },
    ...facts,
  });
  return { dana, maria, order };
};

const widthOf = (picture) => expect.poll(() => picture.evaluate((image) => image.naturalWidth));

test('thumbnails: twelve tiles cost under a tenth of their photos, and an older photo still shows', async ({
  company,
  phoneOf,
}) => {
  const { dana, maria, order } = await crewOn(company);
  const [phone, office] = await Promise.all([phoneOf(maria), phoneOf(dana)]);
  await phone.launch(`/work-orders/${order.id}/photos`);
  await phone.giveFiles('From library, Before', ...Array(12).fill(await photograph()));
  const uploaded = () => company.all(`${order.path}/photos`, ['upload_state', '==', 'uploaded']);
  await expect.poll(uploaded, { timeout: 90_000 }).toHaveLength(12);
  const fullSize = totalOf((await uploaded()).map(({ size_bytes }) => size_bytes));

  const downloads = downloadsOf(office);
  await office.launch(`/work-orders/${order.id}/photos`);
  await expect.poll(() => downloads.size).toBe(12);
  expect(totalOf(downloads.values())).toBeLessThan(fullSize / 10);

  const bytes = (await photoFile()).buffer;
  await company.photo(maria, order, { phase: 'before', caption: 'Older', bytes });
  await widthOf(office.button(/^Older/).locator('img')).toBe(1200);
});

test('a ticket’s photo opens with no signal on a crew’s phone that has never shown it', async ({
  company,
  phoneOf,
}) => {
  const clerk = await company.person('office');
  const ticket = await company.ticket(clerk);
  const picture = await withThumbnail((await photoFile()).buffer);
  await company.photo(clerk, ticket, { caption: 'The puddle', ...picture });
  const { maria, order } = await crewOn(company, { ticket_id: ticket.id });
  const phone = await phoneOf(maria);
  await expect
    .poll(phone.filesOnDisk)
    .toEqual(Array(2).fill(expect.stringMatching(/^\/pictures\//)));
  await phone.loseSignal();
  await phone.launch(`/work-orders/${order.id}/details`);
  await phone.tap(/^The puddle/);
  await widthOf(phone.control('img', 'The puddle')).toBe(1200);

  await phone.launch('/');
  await phone.signOut();
  expect(await phone.filesOnDisk()).toEqual([]);
});

test('a discarded or refused upload does not let a job be completed', async ({
  company,
  phoneOf,
}) => {
  const { maria, order } = await crewOn(company);
  const stored = () => company.all(`${order.path}/photos`);
  const phone = await phoneOf(maria, { switches: { failingUploads: true } });
  const cannotComplete = async () => {
    await phone.tap('Complete job');
    await phone.sees('Add a photo first');
    await phone.tap('Go to photos');
  };
  await phone.launch(`/work-orders/${order.id}/photos`);
  await phone.giveFiles('Add photo, After', await photoFile());
  await expect.poll(stored).toHaveLength(1);
  await phone.launch('/waiting');
  await phone.tap('Discard');
  await phone.confirm('Discard');
  await expect.poll(stored).toMatchObject([{ deleted: true }]);
  await phone.launch(`/work-orders/${order.id}/photos`);
  await cannotComplete();

  await phone.setSwitches({ failingUploads: false, oversizeUploads: true });
  await phone.giveFiles('Add photo, After', await photoFile());
  await phone.sees('Not uploaded');
  await cannotComplete();
});

test('a completed job whose only photo is withdrawn says so, and takes another', async ({
  company,
  phoneOf,
}) => {
  const { maria, order } = await crewOn(company, { status: 'completed', completed_at: Date.now() });
  await company.photo(maria, order, { upload_state: 'failed' });
  const phone = await phoneOf(maria);
  await phone.launch(`/work-orders/${order.id}/details`);
  await phone.sees('This job has no photo');
  await phone.tap('Go to photos');
  await phone.giveFiles('Add photo, After', await photoFile());
  await expect(phone.button('Photo, Uploaded')).toBeVisible();
  await phone.openTab('Details');
  await phone.doesNotSee('This job has no photo');
});

test('of 200 photos, only those near the view are fetched, and all can be scrolled to', async ({
  company,
  phoneOf,
}) => {
  const { dana, order } = await crewOn(company, { assignee_ids: [] });
  const { thumbnail: body } = await withThumbnail((await photoFile()).buffer);
  // Dated long ago, because a phone reads all that has changed in the last minute.
  const addOldPhoto = async (at) => {
    const { id, path, ...fields } = buildRecord(`${order.path}/photos`, dana, {
      ...LEAST_INPUT.photos,
      ...{ phase: at < 100 ? 'before' : 'after', caption: `Room ${at}` },
      ...{ taken_at: 1e12 + at, updated_at: 1e12, upload_state: 'uploaded' },
      thumbnail_bytes: body.length,
    });
    const url = `${addresses.urlOf('standIns')}/media/${thumbnailKeyOf(path)}`;
    await Promise.all([company.set(path, fields), fetch(url, { method: 'PUT', body })]);
  };
  await Promise.all(many(200, addOldPhoto));
  const phone = await phoneOf(dana);
  const downloads = downloadsOf(phone);
  await phone.launch(`/work-orders/${order.id}/photos`);
  await expect.poll(() => downloads.size).toBe(12);
  await phone.hasStored('Room 199');
  expect(await phone.stored()).not.toContain('Room 139');

  await phone.tap('See all');
  await expect(phone.button('Room 199, After')).toBeInViewport();
  await expect(async () => {
    await phone.all('list').evaluate((list) => (list.scrollTop += 2 * list.clientHeight));
    await expect(phone.button('Room 0, Before')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  expect([...downloads.keys()].filter((url) => !url.endsWith('.thumb.jpg'))).toEqual([]);
});

test('a proof of service leaves no page half empty, with 1, 6 or 60 photos', async ({
  browser,
}) => {
  const paper = { width: 7.3 * 96, height: 9.8 * 96 };
  const page = await browser.newPage({ viewport: { width: Math.floor(paper.width), height: 900 } });
  const uri = `data:image/jpeg;base64,${(await photoFile()).buffer.toString('base64')}`;
  const photoAt = (at) => ({
    ...{ phase: 'after', taken_at: FINISH },
    picture: { uri, width: at % 3 ? 1200 : 675, height: 900 },
  });
  const pageCounts = [];
  for (const count of [1, 6, 60]) {
    await page.setContent(reportOn({ checklist: 'Mop\nDust' }, { photos: many(count, photoAt) }));
    // A page ends early by no more than the block that did not fit on it.
    const blocks = await page
      .locator('body > *')
      .evaluateAll((all) => all.map((block) => [block.offsetHeight, block.scrollWidth]));
    expect(Math.max(...blocks.map(([height]) => height))).toBeLessThan(0.4 * paper.height);
    expect(Math.max(...blocks.map(([, width]) => width))).toBeLessThan(paper.width);
    await expect(page.locator('img')).toHaveCount(count);
    const pdf = await PDFDocument.load(await page.pdf({ format: 'Letter' }));
    pageCounts.push(pdf.getPageCount());
  }
  await page.close();
  expect(pageCounts).toEqual([1, 2, 6]);
});

import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { seedDemoCompany } from '../../dev/demo/seed.js';
import { csvFile, expect, photoFile, test } from '../support/fixtures.js';
import { SCREENS, SIGNED_OUT_SCREENS, demoLogin, untilLoaded } from '../support/screens.js';

const LOOKS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'spanish-small': { locale: 'es-US', viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};

const longest = (length) =>
  'Desinfección extraordinaria de instalaciones '.repeat(100).slice(0, length - 1) + '.';

const wordsIn = (language) => (key) => {
  const [namespace, path] = key.split(':');
  const words = JSON.parse(readFileSync(`src/i18n/locales/${language}/${namespace}.json`));
  return path.split('.').reduce((branch, name) => branch[name], words);
};

const DIALOGS = {
  'filter-sheet': ['/tickets', 'tickets:filter.assignee'],
  'status-sheet': ['/tickets/salt', 'tickets:changeStatus'],
  'resolve-sheet': ['/tickets/leak', 'tickets:move.resolved', 'tickets:resolve.yes'],
  'form-errors': ['/edit/work-order', 'common:save'],
  'crew-sheet': ['/edit/work-order/overnight', 'workOrders:crew'],
  'date-picker': ['/edit/file', 'files:expiryDate'],
  'time-picker': ['/edit/task', 'common:dueDate'],
  'complete-sheet': ['/work-orders/gym/checklist', 'workOrders:complete'],
  'role-sheet': ['/employees/tasha', 'admin:changeRole'],
  'deletion-sheet': ['/profile', 'account:requestDeletion'],
};

const SPREADSHEET = [
  'Customer;Building;Address;Square feet',
  'Harbor Point Offices;Annex;428 N Harbor Dr, Chicago, IL;9000',
  'Lincoln Square Dental;Main office;4700 N Lincoln Ave, Chicago, IL;2400',
  'Westbrook Public Library;East branch;;12000',
];

// Chromium's PDF viewer is one flat grey for seconds after its frame has loaded, and gives no sign.
const untilPdfIsDrawn = ({ page }) =>
  expect
    .poll(async () => {
      const { channels } = await sharp(await page.locator('iframe[title]').screenshot()).stats();
      return channels[0].mean > 128 && channels[0].stdev > 10;
    })
    .toBe(true);

// A screen's lower parts begin to load only once its top has, and sheets slide in.
const untilStill = async (phone) => {
  await untilLoaded(phone);
  await phone.page.waitForTimeout(450);
  await untilLoaded(phone);
  await expect(phone.all('list').and(phone.page.locator('[aria-busy=true]'))).toHaveCount(0);
};

const showDialogs = async (phone, t, shoot) => {
  for (const [name, [path, ...buttons]] of Object.entries(DIALOGS)) {
    await phone.launch(path);
    for (const key of buttons) await phone.tap(new RegExp(`^${t(key)}`));
    await shoot(phone, name);
  }
  await phone.launch('/edit/work-order');
  await phone.pick(t('workOrders:repeats'), t('workOrders:repeat.weekdays'));
  await phone.tick(t('workOrders:weekday.0'));
  await shoot(phone, 'repeat-form');
  await shoot(phone, 'resumed-form', '/');
  await phone.tap(t('common:back'));
  await shoot(phone, 'discard-sheet');
  await phone.confirm(t('common:discardEdits.yes'));
  await expect.poll(phone.stored).not.toContain('draft/');
  await phone.launch('/import/clients');
  await phone.giveFiles(t('files:chooseFile'), csvFile(...SPREADSHEET));
  await shoot(phone, 'import-preview');
  await phone.launch('/work-orders/harbor-past/photos');
  const report = phone.page.waitForEvent('download');
  await phone.tap(t('workOrders:report.share'));
  await (await report).saveAs(`screenshots/${t('common:locale')}-proof-of-service.pdf`);
  await phone.launch('/admin');
  for (const view of ['requests', 'log']) {
    await phone.choose(new RegExp(`^${t(`admin:${view}`)}`));
    await shoot(phone, `admin-${view}`);
  }
};

const showStates = async (phone, t, shoot, company) => {
  await phone.launch('/tickets/leak');
  await untilLoaded(phone);
  await phone.loseSignal();
  await phone.tap(t('tickets:move.resolved'));
  await phone.type(t('tickets:resolutionNote'), 'Tightened the trap and dried the floor.');
  await phone.tap(t('tickets:resolve.yes'));
  await phone.hasStored('Tightened');
  await phone.launch('/work-orders/harbor-tonight/photos');
  await phone.giveFiles(
    `${t('thread:add.library')}, ${t('thread:phase.before')}`,
    await photoFile(),
    await photoFile(),
  );
  await expect(phone.page.getByText(t('thread:upload.pending'))).toHaveCount(2);
  await shoot(phone, 'offline-photos');
  await phone.tap(t('workOrders:start'));
  await phone.sees(t('visits:leave'));
  await untilStill(phone);
  for (const line of [0, 1, 2, 3]) await phone.press(phone.page.getByRole('checkbox').nth(line));
  await shoot(phone, 'offline-at-work');
  await shoot(phone, 'offline-waiting', '/waiting');
  await shoot(phone, 'offline-unsaved', '/files/safety');

  await company.update(
    { path: 'tickets/leak' },
    { assignee_id: 'linh', past_assignee_ids: ['maria'], changed_by: { assignee_id: 'dana' } },
  );
  await phone.launch('/waiting');
  await phone.regainSignal();
  await phone.sees(t('sync:notSaved'));
  await shoot(phone, 'notice');
  await shoot(phone, 'longest-texts', '/tickets/longest');

  const noneOnPhone = SCREENS.alex['tickets-no-match'];
  await phone.context.route(/:runQuery/, (route) => route.abort());
  await shoot(phone, 'error', noneOnPhone);

  phone.page.once('dialog', (prompt) => prompt.accept());
  await phone.spoilLink(() => {});
  await phone.launch(noneOnPhone);
  await phone.page.waitForTimeout(500);
  await shoot(phone, 'loading', null, { isLoaded: false });

  await phone.launch('/settings');
  await phone.toggle(t('account:lock'));
  await phone.hasStored('lockedFor\\":[\\"maria');
  await shoot(phone, 'locked', '/');
};

for (const [look, options] of Object.entries(LOOKS)) {
  test(look, async ({ company, phoneOf }) => {
    const { people } = await seedDemoCompany(company);
    await company.ticket(people.maria, {
      id: 'longest',
      title: longest(120),
      description: longest(4000),
      status: 'on_hold',
      created_at: 0,
    });
    await expect
      .poll(async () => (await company.all('folders')).length, { timeout: 90_000 })
      .toBeGreaterThan(8);
    // A push about a seeded record would cover a screen's header.
    await company.caughtUp();
    const t = wordsIn(options.locale ? 'es' : 'en');
    const open = (id) =>
      phoneOf(id && demoLogin(id), {
        deviceScaleFactor: 2,
        switches: { pushPermission: 'granted' },
        ...options,
      });

    const shoot = async (phone, name, path, { isLoaded = true } = {}) => {
      if (path) await phone.launch(path);
      if (isLoaded) await untilStill(phone);
      if (name === 'file-preview') await untilPdfIsDrawn(phone);
      await phone.page.screenshot({ path: `screenshots/${look}/${name}.png` });
    };
    const shootAll = async (phone, screens) => {
      for (const [name, path] of Object.entries(screens)) await shoot(phone, name, path);
    };

    const [stranger, cleaner, admin] = await Promise.all([open(), open('maria'), open('alex')]);
    await Promise.all([
      shootAll(stranger, SIGNED_OUT_SCREENS).then(() => shootAll(cleaner, SCREENS.maria)),
      shootAll(admin, SCREENS.alex).then(() => showDialogs(admin, t, shoot)),
    ]);
    await showStates(cleaner, t, shoot, company);
  });
}

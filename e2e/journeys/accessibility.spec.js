import { AxeBuilder } from '@axe-core/playwright';
import { seedDemoCompany } from '../../dev/demo/seed.js';
import { MINUTE } from '../../domain/time/durations.js';
import { expect, test } from '../support/fixtures.js';
import { SCREENS, SIGNED_OUT_SCREENS, demoLogin, untilLoaded } from '../support/screens.js';

// A translation key, a placeholder, an id or a missing value that has reached the screen.
const RAW_TEXT =
  /^[a-z]\w*[.:][a-z][\w.]*$|^[a-z]+[A-Z]\w*$|{{|undefined|NaN|\bnull\b|[\da-f]{8}-[\da-f]{4}/;

const faultsOn = async ({ page }) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

test('no screen has a serious accessibility fault or raw text, in light or dark', async ({
  company,
  phoneOf,
}) => {
  // One test walks every screen, so that the demo company is seeded once.
  test.setTimeout(15 * MINUTE);
  await seedDemoCompany(company);
  // "rosa.delgado" is shaped like a key, so a line that is exactly someone's username is no fault.
  const usernames = (await company.all('profiles')).map(({ username }) => username);
  const rawTextOn = async ({ page }) =>
    (await page.locator('#root').innerText())
      .split('\n')
      .filter((line) => RAW_TEXT.test(line) && !usernames.includes(line));
  const tours = [[null, SIGNED_OUT_SCREENS], ...Object.entries(SCREENS)];

  await Promise.all(
    tours.map(async ([id, screens]) => {
      const phone = await phoneOf(id && demoLogin(id));
      for (const path of Object.values(screens)) {
        await phone.launch(path);
        await untilLoaded(phone);
        expect.soft(await rawTextOn(phone), path).toEqual([]);
        for (const colorScheme of ['light', 'dark']) {
          await phone.page.emulateMedia({ colorScheme });
          expect.soft(await faultsOn(phone), `${path} in ${colorScheme}`).toEqual([]);
        }
      }
    }),
  );
});

import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import accounts from '../accounts.json' with { type: 'json' };
import { addressesFrom } from '../addresses.js';
import { seedDemoCompany } from '../demo/seed.js';
import { openSeeder } from '../demo/seeder.js';
import { functionUrl, startBackend } from './backend.js';
import { SetupError } from './prerequisites.js';
import { launchTool, runMain } from './processes.js';

const printMail = ({ to, subject, text }) => console.log(`\nE-mail to ${to}: ${subject}\n${text}`);

// The Auth emulator sends no e-mail, so its password reset links are printed like the others.
const printResetLinks = ({ urlOf, projectId }) => {
  const printed = new Set();
  return async () => {
    const { oobCodes } = await (
      await fetch(`${urlOf('auth')}/emulator/v1/projects/${projectId}/oobCodes`)
    ).json();
    for (const { email, oobLink } of oobCodes.filter((code) => !printed.has(code.oobLink))) {
      printed.add(oobLink);
      printMail({
        to: email,
        subject: 'Reset your password',
        text: `${oobLink}&newPassword=YOUR_NEW_PASSWORD`,
      });
    }
  };
};

const repeat = async (job, interval) => {
  for (;;) {
    await job().catch(() => {});
    await pause(interval);
  }
};

// Asking for the bundle builds it, so that the first visit is quick.
const untilBundled = async (appUrl) => {
  let page;
  while (!(page = await fetch(appUrl).catch(() => null))?.ok) await pause(300);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(appUrl + script)).arrayBuffer();
};

const printWelcome = ({ urlOf, ports }, lan) => {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((each) => each.family === 'IPv4' && !each.internal);
  console.log(`\nBrightshift is running at ${urlOf('app')}`);
  if (lan) console.log(`On a phone, open exp://${lanAddress?.address}:${ports.app} in Expo Go.`);
  console.log('\nSign in as:');
  accounts.forEach(({ email, password, role }) =>
    console.log(`  ${role.padEnd(12)}${email.padEnd(28)}${password}`),
  );
  console.log('\nE-mails are printed here. Ctrl-C stops everything.');
};

await runMain(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const addresses = addressesFrom(process.env.DEV_PORT ?? 8081);

  console.log('Starting the emulators…');
  await startBackend(addresses, {
    host: lan ? '0.0.0.0' : undefined,
    portSetting: 'DEV_PORT',
    onMail: printMail,
  });

  console.log('Seeding the demo company and bundling the app…');
  const expo = launchTool(
    'expo',
    ['start', 'dev', lan ? '--lan' : '--localhost', '--port', addresses.ports.app],
    {
      env: { NODE_OPTIONS: '--dns-result-order=ipv4first' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stopped = expo.exited.then(() =>
    Promise.reject(new SetupError('The Expo server stopped.')),
  );
  const warmChange = fetch(functionUrl(addresses, 'app-change'), { method: 'OPTIONS' });
  await Promise.race([
    stopped,
    Promise.all([
      seedDemoCompany(openSeeder(addresses)),
      untilBundled(addresses.urlOf('app')),
      warmChange,
    ]),
  ]);

  printWelcome(addresses, lan);
  repeat(() => fetch(functionUrl(addresses, 'runSweep')), 60_000);
  repeat(printResetLinks(addresses), 2000);
  await stopped;
});

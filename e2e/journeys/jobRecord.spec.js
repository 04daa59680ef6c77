import { DAY, HOUR } from '../../domain/time/durations.js';
import { backendOf } from '../../test/support/calls.js';
import { expect, photoFile, test } from '../support/fixtures.js';

const staffOf = (company) =>
  Promise.all(
    [
      ['supervisor', 'Dana'],
      ['field', 'María'],
      ['field', 'José'],
      ['field', 'Linh'],
    ].map(([role, full_name]) => company.person(role, { full_name })),
  );

const photographAndComplete = async (phone) => {
  await phone.openTab('Photos');
  await phone.giveFiles('Add photo, After', await photoFile());
  await expect(phone.button(/^Photo, /)).toBeVisible();
  await phone.tap('Complete job');
  await phone.sees('This job began under five minutes ago');
  await phone.tap('Complete anyway');
};

test('checklist: ticks made offline outlast corrected typos, new headings and a new line', async ({
  company,
  phoneOf,
}) => {
  const [dana, maria] = await staffOf(company);
  const { id: client_id } = await company.client(dana);
  const order = await company.order(dana, {
    client_id,
    assignee_ids: [maria.id],
    checklist: 'Lobby:\nEmty trash\nVacum\nMop',
  });
  const [cleaner, office] = [await phoneOf(maria), await phoneOf(dana)];
  await cleaner.tap('Start job');
  await cleaner.sees('0 of 3 done');
  await cleaner.loseSignal();
  for (const line of ['Emty trash', 'Vacum', 'Mop']) await cleaner.tick(line);
  await cleaner.sees('3/3');
  await photographAndComplete(cleaner);

  await office.launch(`/work-orders/${order.id}/checklist`);
  await office.tap('Edit work order');
  await office.type(
    'Checklist',
    'LOBBY\n☐ Empty trash\n☐ Vacuum\n---\nKitchen\n1. Mop\n2. Wipe the counters',
  );
  await office.tap('Kitchen, Task');
  await expect(office.button('Kitchen, Heading')).toBeVisible();
  await office.tap('Save');
  await expect.poll(async () => (await company.read(order.path)).checklist).toHaveLength(6);

  await cleaner.regainSignal();
  await office.sees('3 of 4 done');
  await expect(office.all('checklist-section')).toHaveText([
    /^LOBBY2\/2Empty trashMaría.*Ticked as “Emty trash”/,
    /^Kitchen1\/2Mop.*Added too late for the crew to see$/,
  ]);
  await cleaner.back();
  await cleaner.sees(/Wipe the counters/);
});

test('visits: each of a crew has their own time, and a supervisor adds what is missing', async ({
  company,
  phoneOf,
}) => {
  const [dana, maria, jose, linh] = await staffOf(company);
  const order = await company.order(dana, { assignee_ids: [maria.id, jose.id, linh.id] });
  const [first, second] = [await phoneOf(maria), await phoneOf(jose)];
  await first.tap('Start job');
  await expect(second.button('I’m here')).toBeVisible();
  await second.loseSignal();
  await second.tap('I’m here');
  await second.tap('I’m leaving');
  await expect(second.button('I’m here')).toBeVisible();
  await photographAndComplete(first);
  await expect.poll(() => company.all('visits')).toHaveLength(3);
  await second.regainSignal();
  const visitOf = async ({ id }) => (await company.all('visits', ['user_id', '==', id]))[0];
  await expect.poll(() => visitOf(jose)).toMatchObject({ ended_by: 'leave' });
  expect((await visitOf(jose)).left_at).toBeLessThan((await visitOf(maria)).left_at);

  const office = await phoneOf(dana);
  await office.launch(`/work-orders/${order.id}`);
  await office.sees('On the crew, but never tapped in.');
  await office.tap('Add their time');
  await office.pickDay('Arrived, date', '2025-01-11');
  await office.pickTime('Arrived, time', 10, 'PM');
  await office.pickTime('Left, time', 1, 'AM');
  await office.sees('Jan 12, 2025');
  await office.type('Reason', 'Her phone was dead');
  await office.tap('Save');
  await office.sees('Added by Dana: Her phone was dead');
  await office.doesNotSee('On the crew, but never tapped in.');
  await office.openTab('Activity');
  await office.sees(/Came in late/);
  await expect
    .poll(async () => (await company.notificationsOf(linh)).map(({ body }) => body).join())
    .toContain('Her phone was dead');
});

test('visits: a job worked offline while it was cancelled shows its times, and tomorrow’s is not started', async ({
  company,
  phoneOf,
}) => {
  const [dana, maria] = await staffOf(company);
  const [tonight, tomorrow] = await Promise.all(
    [HOUR, DAY].map((wait) =>
      company.order(dana, { assignee_ids: [maria.id], scheduled_start: Date.now() + wait }),
    ),
  );
  const phone = await phoneOf(maria);
  await expect(phone.button('Start job')).toBeVisible();
  await phone.loseSignal();
  await (
    await backendOf(dana)
  ).change(tonight, 'move', { status: 'cancelled', cancel_reason: 'closed' });
  await phone.tap('Start job');
  await photographAndComplete(phone);
  await phone.regainSignal();
  await phone.openTab('Details');
  await expect(phone.all('notice')).toHaveText([/Dana cancelled this job.*Completed/]);
  await phone.sees('Work was done');
  await expect(phone.all('visit')).toHaveText([/María.* – /]);

  await phone.back();
  await phone.tap('View job');
  await phone.tap('Start job');
  await phone.sees('Start this job early?');
  await phone.tap('Not yet');
  expect((await company.read(tomorrow.path)).status).toBe('scheduled');
});

import { expect, test } from '../support/fixtures.js';

const BUILDINGS = ['North Tower', 'South Tower', 'East Annex', 'West Annex'];
const [NIGHTLY, WEEKLY, MONTHLY] = [
  'Vacuum carpets and mats',
  'Clean inside the microwave',
  'Vacuum fabric chairs',
];

test('scope: nightly, weekly and monthly work at four buildings, from a template, in 40 taps', async ({
  company,
  phoneOf,
}) => {
  const supervisor = await company.person('supervisor');
  const cleaner = await company.person('field', { full_name: 'José Muñoz', language: 'es' });
  const client = await company.client(supervisor);
  const sites = await Promise.all(
    BUILDINGS.map((name) => company.site(supervisor, client, { name })),
  );
  const office = await phoneOf(supervisor);
  office.taps = 0;
  await office.tap('Repeating jobs');
  await office.tap('New repeating job');
  await office.type('Title', 'Nightly clean');
  await office.pick('Client', 'Harbor Point');
  await office.pick('Site', BUILDINGS[0]);
  await office.tap(/^Crew/);
  await office.tick('José Muñoz');
  await office.tap('Done');
  await office.tap('Use a template');
  await office.tap(/^Office.*3\sweekly/);
  await office.tap('Details of Weekly');
  const day = (name) => office.all('line-editor').getByRole('checkbox', { name });
  await office.press(day('Wed'));
  await expect(day('Wed')).toBeChecked();
  await office.press(day('Fri'));
  await office.tap('Save');
  await office.tapText(BUILDINGS[0]);
  await office.tap('Copy to other sites');
  await office.tap(/^Sites/);
  for (const name of BUILDINGS.slice(1)) await office.tick(name);
  await office.tap('Done');
  await office.tap('Copy');
  expect(office.taps).toBeLessThanOrEqual(40);

  const ordersAt = async ({ id }) =>
    (await company.all('workOrders', ['site_id', '==', id])).sort(
      (a, b) => a.scheduled_start - b.scheduled_start,
    );
  for (const site of sites) {
    await expect.poll(() => ordersAt(site), { timeout: 60_000 }).not.toHaveLength(0);
    const orders = await ordersAt(site);
    const days = orders.map(({ series_day }) => series_day);
    const daysWith = (words) =>
      days.filter((_, index) => orders[index].checklist.some(({ text }) => text === words));
    expect(daysWith(NIGHTLY)).toEqual(days);
    expect(daysWith(WEEKLY)).toEqual(days.filter((each) => new Date(each).getUTCDay() === 3));
    expect(daysWith(MONTHLY)).toEqual(
      days.filter((each, index) => !days[index - 1]?.startsWith(each.slice(0, 7))),
    );
  }

  const [first] = await ordersAt(sites[0]);
  const phone = await phoneOf(cleaner);
  await phone.launch(`/work-orders/${first.id}/checklist`);
  await phone.sees('Cada mes');
  await phone.tick('Aspirar las sillas de tela');
  await expect.poll(() => company.all(`${first.path}/ticks`)).toMatchObject([{ text: MONTHLY }]);
});

test('a scope is saved as a template, and its Spanish is offered where its English is typed again', async ({
  company,
  phoneOf,
}) => {
  const office = await phoneOf(await company.person('supervisor'));
  await office.launch('/edit/work-order?repeats=true');
  await office.type('Checklist', 'Polish the brass');
  await office.tap('Details of Polish the brass');
  await office.type('In Spanish', 'Pulir el latón');
  await office.sees('Pulir el latón');
  await office.choose('Quarterly');
  await office.tap('Save as a template');
  await office.type('Template name', 'Hotel');
  await office.confirm('Save');
  await expect
    .poll(() => company.all('scopeTemplates'))
    .toMatchObject([
      { name: 'Hotel', checklist: [{ text_es: 'Pulir el latón', every: 'quarter' }] },
    ]);
  await office.back();
  await office.confirm('Discard');

  await office.openFromMore('Scope templates');
  await office.tap('New template');
  await office.type('Checklist', 'Sweep\n- polish the brass.');
  await office.sees('Pulir el latón');
});

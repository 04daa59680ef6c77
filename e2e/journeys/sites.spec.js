import { DAY } from '../../domain/time/durations.js';
import { expect, photoFile, test } from '../support/fixtures.js';

const CLOSED = 'This guide is not open to you';

test('site notes: a stand-in reads the codes offline, loses them afterwards, and cannot get them back', async ({
  company,
  phoneOf,
}) => {
  const [dana, tasha] = await Promise.all([
    company.person('supervisor', { full_name: 'Dana', phone: '312 555 0100' }),
    company.person('field', { full_name: 'Tasha' }),
  ]);
  const client = await company.client(dana);
  const bank = await company.site(dana, client, { name: 'Bank', supervisor_id: dana.id });
  const annex = await company.site(dana, client, { name: 'Annex' });
  const at = (site) => ({ client_id: client.id, site_id: site.id });
  const order = await company.order(dana, at(bank));
  const ticket = await company.ticket(dana, { ...at(annex), assignee_id: tasha.id });
  const readersOf = async (site) => (await company.read(`guides/${site.id}`))?.reader_ids;
  const [office, phone] = await Promise.all([phoneOf(dana), phoneOf(tasha)]);
  const heldOfGuide = async () => [
    ...((await phone.stored()).match(/Alarm 4471|Behind the door/g) ?? []).sort(),
    ...((await phone.filesOnDisk()).some((name) => name.includes(bank.id)) ? ['picture'] : []),
  ];

  await test.step('a supervisor writes the guide, which reaches no cleaner', async () => {
    await office.launch(`/clients/${client.id}`);
    await office.tapText('Bank');
    await office.sees('Nightly clean · No crew');
    await office.tapText('Site guide');
    await office.tap('Write the notes');
    await office.type('Notes for the crew, in English', 'Alarm 4471');
    await office.type('Notes for the crew, in Spanish', 'Alarma 4471');
    await office.tap('Save');
    await office.giveFiles('Add photo, Site guide', await photoFile());
    await office.tap('Edit photo');
    await office.type('Caption, in English', 'Behind the door');
    await office.tap('Save');
    await expect
      .poll(() => company.all(`guides/${bank.id}/photos`))
      .toMatchObject([{ caption: 'Behind the door', upload_state: 'uploaded' }]);
    expect(await heldOfGuide()).toEqual([]);
  });

  await test.step('put on the job, she has it all with no signal, in one tap', async () => {
    await company.update(order, { assignee_ids: [tasha.id] });
    await expect.poll(heldOfGuide).toEqual(['Alarm 4471', 'Behind the door', 'picture']);
    await expect
      .poll(async () => (await phone.filesOnDisk()).filter((name) => name.endsWith('picture.jpg')))
      .toHaveLength(2);
    await phone.loseSignal();
    await phone.launch(`/work-orders/${order.id}/checklist`);
    await phone.tap('Site guide');
    await phone.sees('Alarm 4471');
    await expect(phone.control('img', 'Behind the door')).not.toHaveJSProperty('naturalWidth', 0);
    await expect(phone.button('Call Dana')).toBeVisible();
    await phone.tap('Español');
    await phone.sees('Alarma 4471');
  });

  await test.step('it leaves her phone with the job', async () => {
    await company.update(order, { status: 'completed', completed_at: Date.now() });
    await phone.regainSignal();
    await phone.sees(CLOSED);
    await expect.poll(heldOfGuide).toEqual([]);
  });

  await test.step('neither a call-out nor moving her ticket there brings it back', async () => {
    await phone.launch(`/sites/${bank.id}`);
    await phone.tap('New work order');
    await phone.type('Title', 'Spill');
    await phone.tap('Save');
    await expect
      .poll(() => company.all('workOrders', ['title', '==', 'Spill']))
      .toMatchObject([{ site_id: bank.id, assignee_ids: [tasha.id], number: 1 }]);
    expect(await readersOf(annex)).toEqual([tasha.id]);

    await phone.launch(`/tickets/${ticket.id}`);
    await phone.tap('Edit ticket');
    await phone.pick('Site:', 'Bank');
    await phone.tap('Save');
    await expect.poll(() => readersOf(annex)).toEqual([]);
    await phone.tap('Site guide');
    await phone.sees(CLOSED);
    expect([await readersOf(bank), await heldOfGuide()]).toEqual([[], []]);
  });

  await test.step('until a supervisor says so', async () => {
    await office.launch(`/tickets/${ticket.id}`);
    await office.sees('Tasha cannot read the site guide');
    await office.tap('Give access');
    await phone.sees('Alarm 4471');
  });
});

test('a site’s page shows each person what they may see, and its client’s the nearest jobs', async ({
  company,
  phoneOf,
}) => {
  const [dana, maria] = await Promise.all([
    company.person('supervisor'),
    company.person('field', { full_name: 'María' }),
  ]);
  const client = await company.client(dana);
  const site = await company.site(dana, client);
  const place = { client_id: client.id, site_id: site.id };
  const inDays = (days) => ({ ...place, scheduled_start: Date.now() + days * DAY });
  await Promise.all([
    company.series(dana, {
      ...inDays(20),
      title: 'Windows',
      repeat: 'monthly',
      assignee_ids: [maria.id],
    }),
    company.order(dana, { ...inDays(-2), title: 'Carpets', status: 'completed' }),
    ...[1, 2, 3].map((days) => company.order(dana, { ...inDays(days), title: `Day ${days}` })),
    company.ticket(dana, place),
  ]);
  const [office, phone] = await Promise.all([phoneOf(dana), phoneOf(maria)]);

  await office.launch(`/clients/${client.id}`);
  await office.sees(/Day 1/);
  await office.doesNotSee(/Windows/);
  await office.tapText(site.address);
  const othersWork = ['Day 1 · No crew', 'Carpets · No crew', 'Leaking tap'];
  for (const words of ['María', 'Windows', ...othersWork]) await office.sees(words);
  await office.tap('Show more');
  await office.sees('Windows · María');
  await office.tapText('Windows');
  await expect(office.button('Change this job')).toBeVisible();

  await phone.launch(`/sites/${site.id}`);
  for (const words of ['María', 'Windows', 'Windows · María', 'None yet']) await phone.sees(words);
  for (const words of othersWork) await phone.doesNotSee(words);
});

test('a supervisor who is demoted while editing a guide keeps none of it, even as a draft', async ({
  company,
  phoneOf,
}) => {
  const dana = await company.person('supervisor');
  const site = await company.site(dana, await company.client(dana));
  const phone = await phoneOf(dana);
  await phone.launch(`/edit/guide/${site.id}`);
  await phone.type('Notes for the crew, in English', 'Alarm 4471');
  await phone.hasStored('Alarm 4471');
  await company.update(dana, { role: 'field' });
  await expect.poll(phone.stored).not.toContain('Alarm 4471');
});

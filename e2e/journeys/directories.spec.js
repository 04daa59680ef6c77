import { expect, test } from '../support/fixtures.js';

test('a client is added with a contact and a site, and work for it comes prefilled', async ({
  company,
  phoneOf,
}) => {
  const phone = await phoneOf(await company.person('supervisor'));
  await phone.page.evaluate(() => (window.open = (url) => (window.opened = url)));
  const opened = () => phone.page.evaluate(() => window.opened);
  await phone.openFromMore('Clients');
  await phone.tap('Add a client');
  await phone.type('Company name', 'Café Olé');
  await phone.type('E-mail', 'Hola@Ole.example');
  await phone.tap('Save');
  await phone.tap('Add contact');
  await phone.type('Name', 'Luis');
  await phone.tap('Save');
  await phone.tap('Add site');
  await phone.type('Site name', 'Riverside');
  await phone.type('Address', '1 Main St #2 & Lake');
  await phone.tap('Save');

  await phone.tapText('hola@ole.example');
  await expect.poll(opened).toBe('mailto:hola@ole.example');
  await phone.tap('Directions to Riverside');
  await expect.poll(opened).toBe('geo:0,0?q=1%20Main%20St%20%232%20%26%20Lake');

  await phone.tap('New ticket');
  await expect(phone.button('Site: Riverside')).toBeVisible();
  await phone.type('Title', 'Sticky floor');
  await phone.tap('Save');
  await phone.sees('#1');
  await phone.back();
  await phone.sees('Sticky floor');

  await phone.tap('Edit client');
  await phone.tap('Archive');
  await phone.confirm('Archive');
  await phone.sees('Archived');
  await phone.back();
  await phone.choose('Archived');
  await phone.type('Search clients and sites', 'cafe river');
  await expect(phone.rows()).toHaveText([/Café Olé/]);
  await expect
    .poll(() => company.all('clients'))
    .toMatchObject([{ archived: true, contacts: [{ name: 'Luis' }] }]);
});

test('"jose munoz" finds José Muñoz in the directory and in a picker, and a search finds who has left', async ({
  company,
  phoneOf,
}) => {
  const jose = await company.person('field', {
    full_name: 'José Muñoz',
    position: 'Floor technician',
    phone: '312 555 0100',
  });
  const [dana] = await Promise.all(
    ['supervisor', ...Array(7).fill('office')].map((role) => company.person(role)),
  );
  await company.ticket(dana, { assignee_id: jose.id });
  const { id, path, ...carl } = await company.person('field', { full_name: 'Carl', active: false });
  await company.set(path, { ...carl, updated_at: 1 });
  const phone = await phoneOf(dana);
  await phone.openFromMore('Employees');
  await phone.hasStored('José Muñoz');
  expect(await phone.stored()).not.toContain(id);
  await phone.type('Search by name or role', 'field');
  await expect(phone.rows()).toHaveText([/Carl.*Inactive/, /José Muñoz/]);
  await phone.type('Search by name or role', 'jose munoz');
  await phone.tapText('José Muñoz');
  for (const words of ['Floor technician', '312 555 0100', jose.email, 'Active'])
    await phone.sees(words);

  await phone.tapText('Leaking tap');
  await phone.tap('Reassign');
  await phone.type('Search', 'jose munoz');
  await expect(phone.sheet().getByRole('radio')).toHaveText([/José Muñoz/]);
});

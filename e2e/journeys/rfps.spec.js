import { expect, inDays, photoFile, test } from '../support/fixtures.js';

test('acceptance 8: field staff have no RFPs in More, nor by link', async ({
  company,
  phoneOf,
}) => {
  const rfp = await company.rfp(await company.person('office'));
  const phone = await phoneOf(await company.person('field'));
  await phone.openTab('More');
  await phone.sees('Clients');
  await phone.doesNotSee(/RFPs & Bids|^Admin$/);
  await phone.launch(`/${rfp.path}`);
  await phone.sees('This is no longer available');
});

test('acceptance 9: a bid of 0 is refused beside its field', async ({ company, phoneOf }) => {
  const priya = await company.person('office');
  const rfp = await company.rfp(priya);
  const phone = await phoneOf(priya);
  await phone.openFromMore('RFPs & Bids');
  await phone.tapText(rfp.title);
  await phone.tap('Add bid');
  await phone.type('Amount', '0');
  await phone.tap('Save');
  await phone.sees('The amount must be more than 0.');
  await phone.type('Amount', '1.250');
  await phone.sees(/^That could be read two ways/);
  expect(await company.all(`${rfp.path}/bids`)).toEqual([]);
});

test('an RFP goes from a prospect through a bid with a file to a won client', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  await company.rfp(priya, { stage: 'won', est_value: 0.07 });
  await company.rfp(priya, { stage: 'lost' });
  const phone = await phoneOf(priya);
  await phone.openFromMore('RFPs & Bids');
  await phone.tap('New RFP');
  await phone.type('Title', 'Hotel lobby');
  await phone.pickDay('Due, date', inDays(5));
  await phone.type('Estimated value', '$1,250.10');
  await phone.tap('Save');
  await phone.sees('Choose a client, or name the prospect.');
  await phone.type('Prospect', 'The Marlowe');
  await phone.type('Contact', 'Grace Liu');
  await phone.type('Notes', 'Bring references.');
  await phone.pickDay('Walk-through, date', inDays(2));
  await phone.tap('Save');

  await phone.tap('Add bid');
  await phone.type('Amount', '19,99');
  await phone.choose('Submitted');
  await phone.giveFiles('Choose file', await photoFile('Pricing.jpg'));
  await phone.sees('Pricing.jpg');
  await phone.tap('Save');
  await phone.tap('Move to Submitted');
  await phone.tapText('$19.99');
  await phone.sees('Pricing.jpg');
  await phone.choose('Accepted');
  await phone.tap('Save');
  await phone.tap('Move to Won');
  await phone.tap('Add as a client');

  await expect
    .poll(() => company.all('rfps', ['title', '==', 'Hotel lobby']))
    .toMatchObject([
      {
        stage: 'won',
        prospect_name: null,
        notes: 'Bring references.',
        walkthrough_at: expect.any(Number),
      },
    ]);
  expect(await company.all('clients')).toMatchObject([
    { name: 'The Marlowe', contact_name: 'Grace Liu' },
  ]);
  await expect
    .poll(() => company.all('files'))
    .toMatchObject([{ field_visible: false, bid_id: expect.any(String) }]);
  await phone.back();
  await phone.choose('Won: 2, $20.06');
  await phone.sees('Win rate 67%: 2 of 3 decided');
  await expect(phone.rows()).toHaveCount(2);
});

test('a prospect that is now a client is linked, with its files, and a mistaken RFP is deleted', async ({
  company,
  phoneOf,
}) => {
  const priya = await company.person('office');
  const client = await company.client(priya, { name: 'The Marlowe' });
  const rfp = await company.rfp(priya, { prospect_name: 'the marlowe', stage: 'won' });
  await company.file(priya, { name: 'Scope.pdf', rfp_id: rfp.id });
  const phone = await phoneOf(priya);
  await phone.launch(`/${rfp.path}`);
  await phone.tap('Link to this client');
  await phone.tapText(client.name);
  await phone.sees('Contacts');
  await phone.sees(rfp.title);
  await phone.sees('Scope.pdf');
  await phone.back();
  await phone.tap('Delete RFP');
  await phone.confirm('Delete RFP');
  await expect
    .poll(() => company.all('files'))
    .toMatchObject([{ client_id: client.id, rfp_id: null }]);
  expect(await company.all('clients')).toHaveLength(1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger } = openDirectServer('demo-links');
server.bucket = { signDownload: async () => 'signed' };

test('the signer gives a ticket’s photo to the crew of its order, to read and nothing more', async () => {
  await company.reset();
  const [cleaner, bystander, supervisor] = await Promise.all(
    ['field', 'field', 'supervisor'].map((role) => company.person(role)),
  );
  const ticket = await company.ticket(supervisor);
  const { path: key } = await company.photo(supervisor, ticket);
  const sign = (person, intent = 'read') => signMedia(server, { key, intent }, person);
  await assert.rejects(sign(cleaner), { code: 'forbidden' });

  await trigger(
    await company.order(supervisor, { ticket_id: ticket.id, assignee_ids: [cleaner.id] }),
  );
  await trigger(ticket, ticket);
  assert.deepEqual(await sign(cleaner), { url: 'signed' });
  await assert.rejects(sign(cleaner, 'write'), { code: 'forbidden' });
  await assert.rejects(sign(bystander), { code: 'forbidden' });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newRecordFields } from '../../domain/records/registry.js';
import { CATEGORIES, ticketFrom } from '../../domain/reporting/categories.js';
import { SHIPPED_TEMPLATES } from '../../domain/scope/shippedTemplates.js';
import { reactToWrite } from '../../functions/src/records/reactions.js';
import { changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';
import { openRules } from '../support/rules.js';

const supplies = (...ids) =>
  ids.map((item_id) => ({ item_id, name: item_id, name_es: null, quantity: 1 }));

const staff = async (company) => {
  const [maria, jose, dana, helen] = await Promise.all(
    ['field', 'field', 'supervisor', 'office'].map((role) => company.person(role)),
  );
  const client = await company.client(dana);
  await Promise.all(['tower', 'annex'].map((id) => company.site(dana, client, { id })));
  const orderFor = (facts) =>
    company.order(dana, { client_id: client.id, site_id: 'tower', ...facts });
  return { maria, jose, dana, helen, orderFor };
};

test('the rules', async (t) => {
  const { company, as } = await openRules('demo-reporting-rules');
  const { maria, jose, helen, orderFor } = await staff(company);
  const order = await orderFor({ assignee_ids: [maria.id] });
  const creates = (person, collection, input, spoilt) => {
    const path = `${collection}/${randomUUID()}`;
    return as(person.id).create(path, { ...newRecordFields(path, input, person), ...spoilt });
  };
  const reports = (person, job, spoilt) =>
    creates(person, 'tickets', ticketFrom(job, { category: 'leak' }), spoilt);

  await t.test('take a report from a job’s crew, its former crew and desk staff only', async () => {
    assert.equal(await reports(maria, order), true);
    assert.equal(await reports(helen, order), true);
    assert.equal(await reports(jose, await orderFor({ past_assignee_ids: [jose.id] })), true);
    assert.equal(await reports(jose, order), false);
    assert.equal(await reports(helen, order, { order_id: 'no-such-order' }), false);
  });

  await t.test('take every category, and a request of 1 to 50 items', async () => {
    for (const category of Object.keys(CATEGORIES))
      assert.equal(await reports(maria, order, { category, supplies: supplies('soap') }), true);
    for (const spoilt of [
      { category: 'ghosts' },
      { category: 'supplies' },
      { supplies: 'soap' },
      { supplies: supplies(...Array(51).fill('soap')) },
      { assignee_id: maria.id },
    ])
      assert.equal(await reports(maria, order, spoilt), false);
  });

  await t.test('leave scopeTemplates and supplyItems to desk staff', async () => {
    for (const [collection, input, faults] of [
      ['scopeTemplates', SHIPPED_TEMPLATES[0], [{ checklist: [] }, { checklist: 'Mop' }]],
      ['supplyItems', { name: 'Ice melt' }, [{ name_es: 'a'.repeat(61) }, { archived: null }]],
    ]) {
      assert.equal(await creates(helen, collection, input), true);
      assert.equal(await creates(maria, collection, input), false);
      for (const spoilt of [...faults, { name: '' }, { created_by: maria.id }, { price: 1 }])
        assert.equal(await creates(helen, collection, input, spoilt), false);
      const { path } = await company.add(collection, helen, input);
      assert.equal(await as(helen.id).update(path, { name: 'Other' }), false);
    }
  });
});

test('the server', async (t) => {
  const { company, server } = openDirectServer('demo-reporting');
  await company.reset();
  const { maria, dana, orderFor } = await staff(company);
  const [order, other] = [await orderFor(), await orderFor()];
  const events = [];

  // Every earlier event comes again each time, as stale ones can.
  const deliver = async (before, { path }) => {
    events.unshift({ before, after: await company.read(path) });
    for (const event of events) await reactToWrite(server, event);
    return events[0].after;
  };
  const report = async (facts) =>
    deliver(null, await company.ticket(maria, ticketFrom(order, facts)));
  const change = async (ticket, ...request) => {
    assert.equal((await changeOn(server, dana, ticket, ...request)).outcome, 'applied');
    return deliver(ticket, ticket);
  };
  const linkedTo = async ({ path }) => (await company.read(path)).ticket_ids;
  const askedAt = async (id) =>
    (await company.read(`guides/${id}`)).supplies_asked.map(({ item_id }) => item_id);

  await t.test('keeps a visit’s tickets, and tells the supervisor', async () => {
    const ticket = await report({ category: 'dispenser' });
    assert.deepEqual(await linkedTo(order), [ticket.id]);
    assert.equal((await company.notificationsOf(dana)).length, 1);
    await change(ticket, 'edit', { order_id: other.id });
    assert.deepEqual([await linkedTo(order), await linkedTo(other)], [[], [ticket.id]]);
  });

  await t.test('notes open requests on their site’s guide, which they open to nobody', async () => {
    const first = await report({ category: 'supplies', supplies: supplies('liners', 'soap') });
    const second = await report({ category: 'supplies', supplies: supplies('soap') });
    assert.deepEqual(await askedAt('tower'), ['soap', 'liners']);
    assert.deepEqual((await company.read('guides/tower')).reader_ids, []);
    assert.deepEqual(await linkedTo(order), []);

    await change(first, 'move', { status: 'resolved', resolution_note: 'Delivered' });
    assert.deepEqual(await askedAt('tower'), ['soap']);
    await change(second, 'edit', { site_id: 'annex' });
    assert.deepEqual([await askedAt('tower'), await askedAt('annex')], [[], ['soap']]);
  });
});

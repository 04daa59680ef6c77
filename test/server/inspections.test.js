import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { staffOf } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';
import { areaRated } from '../support/inspections.js';

const company = openCompany();
await company.reset();
const { field, supervisor } = await staffOf(company);
const client = await company.client(supervisor);

const inspect = async (ratings, facts) => {
  const site_id = facts?.site_id ?? (await company.site(supervisor, client)).id;
  const areas = [areaRated(ratings)];
  return company.add('inspections', supervisor, { client_id: client.id, site_id, areas, ...facts });
};

const followUp = async (inspection, kind, line_ids) => {
  const values = {
    kind,
    line_ids,
    assignee_ids: [field.id],
    title: 'Fix',
    scheduled_start: Date.now(),
  };
  const { outcome, record } = await supervisor.api.change(inspection, 'followUp', values);
  return { outcome, job: await company.read(record.follow_ups.at(-1).job) };
};

const comesTo = ({ path }, valueOf, expected) =>
  eventually(async () => assert.deepEqual(valueOf(await company.read(path)), expected));
const statesOf = ({ follow_ups }) => follow_ups.map(({ state }) => state);

const maySee = (person, { path }) =>
  signMedia(
    { db: company.db, bucket: { signDownload: () => 'url' } },
    { key: path, intent: 'read' },
    person,
  ).then(
    () => true,
    (error) => (error.code === 'forbidden' ? false : Promise.reject(error)),
  );

test('the crew hears its score, a good one too, and the building’s scorecard keeps each', async () => {
  const maria = await company.person('field');
  const { site_id } = await inspect(['pass', 'fail'], { crew_ids: [maria.id] });
  await inspect(['pass'], { site_id, crew_ids: [maria.id] });
  await comesTo(
    { path: `scorecards/${site_id}` },
    ({ results }) => results.map(({ score }) => score),
    [50, 100],
  );
  await eventually(async () => {
    const bodies = (await company.notificationsOf(maria)).map(({ body }) => body).sort();
    assert.deepEqual(bodies, [
      'Test supervisor inspected the site. Score: 50%\nNorth Tower',
      'Well done! Test supervisor inspected the site. Score: 100%\nNorth Tower',
    ]);
  });
});

test('a failure’s ticket carries its photo, and the inspection follows it to the end and back', async () => {
  const inspection = await inspect(['a', 'b'].map((id) => ({ rating: 'fail', photo_ids: [id] })));
  const [photo, other] = await Promise.all(
    ['a', 'b'].map((id) => company.photo(supervisor, inspection, { id, upload_state: 'pending' })),
  );
  const { job: ticket } = await followUp(inspection, 'tickets', ['0-0']);
  assert.equal((await followUp(inspection, 'tickets', ['0-0'])).outcome, 'conflict');
  await company.update(photo, { upload_state: 'uploaded' });
  await comesTo(
    ticket,
    ({ number, findings }) => [number > 0, findings[0].photos[0].upload_state],
    [true, 'uploaded'],
  );

  const jose = await company.person('field');
  assert.deepEqual(
    [await maySee(field, photo), await maySee(field, other), await maySee(jose, photo)],
    [true, false, false],
  );
  await company.order(supervisor, { ticket_id: ticket.id, assignee_ids: [jose.id] });
  await eventually(async () => assert.ok(await maySee(jose, photo)));

  const { record } = await field.api.change(ticket, 'move', {
    status: 'resolved',
    resolution_note: 'Wiped',
  });
  await comesTo(inspection, statesOf, ['fixed']);
  await supervisor.api.change(record, 'move', { status: 'open' });
  await comesTo(inspection, statesOf, ['open']);
});

test('one order takes every failure, and puts right those that its crew ticks', async () => {
  const inspection = await inspect(['fail', 'fail']);
  const { job } = await followUp(inspection, 'workOrders', ['0-0', '0-1']);
  assert.deepEqual(
    job.checklist.map(({ text }) => text),
    ['Restrooms', 'Line 0', 'Line 1'],
  );
  const { record: order } = await field.api.change(job, 'move', { status: 'in_progress' });
  const tick = (at) => field.api.change(order, 'tick', { ...job.checklist[at], ticks: [] });
  await Promise.all([tick(1), company.photo(field, order, { phase: 'after' })]);
  await field.api.change(order, 'move', { status: 'completed' });
  await comesTo(inspection, statesOf, ['fixed', 'dropped']);
  await tick(2);
  await comesTo(inspection, statesOf, ['fixed', 'fixed']);
});

test('an inspection that is voided or restored is marked on its scorecard, and its crew is told', async () => {
  const maria = await company.person('field');
  const inspection = await inspect(['fail'], { crew_ids: [maria.id] });
  const voidBy = ({ api }) => api.change(inspection, 'makeVoid', { reason: 'Wrong building' });
  assert.equal((await voidBy(field)).outcome, 'refused');
  assert.equal((await voidBy(supervisor)).outcome, 'applied');
  await comesTo(
    { path: `scorecards/${inspection.site_id}` },
    ({ results }) => results.map(({ is_void }) => is_void),
    [true],
  );
  await eventually(async () => {
    const bodies = (await company.notificationsOf(maria)).map(({ body }) => body);
    assert.match(bodies.join(), /Test supervisor voided an inspection/);
  });

  await supervisor.api.change(await company.read(inspection.path), 'restore');
  await comesTo(
    { path: `scorecards/${inspection.site_id}` },
    ({ results }) => results.map(({ score, is_void = false }) => [score, is_void]),
    [[0, false]],
  );
  await eventually(async () => {
    const bodies = (await company.notificationsOf(maria)).map(({ body }) => body);
    assert.match(bodies.join(), /Test supervisor restored an inspection/);
  });
});

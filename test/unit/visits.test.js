import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doubtAboutStart, nextJobOf } from '../../domain/jobs/nextStep.js';
import { flagsOf, timeOnSiteOf } from '../../domain/jobs/visitFlags.js';
import { wasWorkedAnyway } from '../../domain/jobs/visits.js';
import { HOUR } from '../../domain/time/durations.js';
import { orderOperations } from '../../src/repositories/workOrders.js';
import { openJob } from '../support/job.js';
import { anOrder, cleaner, clerk, personWith, supervisor } from '../support/records.js';

const [mate, cover] = ['mate', 'cover'].map((id) => personWith('field', id));
const admin = personWith('admin');
const PHOTOS = [{ path: 'workOrders/one/photos/p' }];

const at = (hour) => hour * HOUR;
const evening = (...crew) =>
  openJob(
    { scheduled_start: at(18), scheduled_end: at(22), assignee_ids: crew.map(({ id }) => id) },
    [cleaner, mate, cover, supervisor, admin],
  );
const hourOf = (time) => (time === null ? '' : time / HOUR);
const timesIn = (job, now = 0) =>
  job
    .visits()
    .map((visit) =>
      [
        visit.user_id,
        `${hourOf(visit.arrived_at)}-${hourOf(visit.left_at)}`,
        ...flagsOf(visit, now),
      ].join(' '),
    );
const work = (job, person, from, to) => {
  job.tap(person, at(from), 'start');
  job.tap(person, at(to), 'complete', PHOTOS);
  return job;
};
const correct = (job, actor, visit, from, to) =>
  job.tap(actor, at(99), 'correctVisit', {
    visit_id: visit.id,
    user_id: visit.user_id,
    arrived_at: from && at(from),
    left_at: to && at(to),
    reason: 'Forgot',
  });

test('Start and Complete are all that a cleaner working alone taps', () => {
  const job = work(evening(cleaner), cleaner, 18, 21);
  assert.deepEqual([timesIn(job), timeOnSiteOf(job.order())], [['field 18-21'], at(3)]);
});

test('Complete ends every open visit, and flags a crew member who has none', () => {
  const job = evening(cleaner, mate, cover);
  job.tap(supervisor, at(17), 'start');
  job.tap(cleaner, at(18), 'arrive');
  job.tap(mate, at(18), 'arrive');
  job.tap(mate, at(19), 'leave');
  job.tap(mate, at(20), 'arrive');
  assert.equal(job.tap(mate, at(20.5), 'arrive').outcome, 'unchanged');
  job.tap(cleaner, at(22), 'complete', PHOTOS);
  assert.deepEqual(timesIn(job), ['field 18-22', 'mate 18-19', 'mate 20-22', 'cover - missing']);
});

test('an arrival and a Leave count when they come in after someone else’s Complete', () => {
  for (const end of [20, 23]) {
    const job = evening(cleaner, mate);
    const phone = job.offline();
    work(job, cleaner, 18, 22);
    phone.tap(mate, at(17), 'start');
    job.receive(phone);
    assert.deepEqual(timesIn(job), ['field 18-22', 'mate 17-22']);
    phone.tap(mate, at(end), 'leave');
    job.receive(phone);
    assert.deepEqual(timesIn(job), ['field 18-22', `mate 17-${end}`]);
    assert.deepEqual([job.order().started_at, job.order().completed_at], [at(18), at(22)]);
  }
});

test('a job finished offline before it was reassigned stands', () => {
  const job = evening(cleaner);
  const phone = work(job.offline(), cleaner, 18, 20);
  job.tap(supervisor, at(21), 'edit', { assignee_ids: [cover.id] });
  job.receive(phone);
  assert.deepEqual([job.order().status, timesIn(job)[0]], ['completed', 'field 18-20 offJob']);
});

test('a job worked offline after it was reassigned or cancelled keeps its status, and shows the work', () => {
  for (const [name, input, status, reason] of [
    ['edit', { assignee_ids: [cover.id] }, 'scheduled', 'takenOff'],
    ['cancel', 'closed', 'cancelled', 'cancelled'],
  ]) {
    const job = evening(cleaner);
    const phone = work(job.offline(), cleaner, 18, 20);
    job.tap(supervisor, at(17), name, input);
    assert.deepEqual(
      job.receive(phone).map((plan) => plan.reason),
      [reason, reason],
    );
    assert.deepEqual(
      [job.order().status, wasWorkedAnyway(job.order()), timesIn(job)],
      [status, true, ['field 18-20 offJob']],
    );
  }
});

test('nobody gains unflagged time on a job that is over, or no longer theirs', () => {
  const job = evening(cleaner, mate);
  job.tap(supervisor, at(17), 'edit', { assignee_ids: [cleaner.id] });
  work(job, cleaner, 18, 22);
  for (const [person, from, to] of [
    [mate, 12, 16],
    [mate, 18, 22],
    [cleaner, 90, 94],
  ]) {
    job.tap(person, at(from), 'arrive');
    job.tap(person, at(to), 'leave');
  }
  job.tap(supervisor, at(99), 'acceptVisit', job.visits()[2]);
  assert.deepEqual(timesIn(job), [
    'field 18-22',
    'mate 12-16 offJob',
    'mate 18-22',
    'field 90-94 offJob',
  ]);
});

test('taps that overturn “did not work” are flagged, and so are a supervisor’s on others’ finished job', () => {
  const job = work(evening(cleaner, mate), cleaner, 18, 22);
  job.tap(supervisor, at(23), 'acceptVisit', job.visits()[1]);
  for (const person of [mate, supervisor]) job.tap(person, at(19), 'arrive');
  assert.deepEqual(timesIn(job), ['field 18-22', 'mate 19-22 offJob', 'supervisor 19-22 offJob']);
});

test('being taken off a job flags a visit that then runs on, and none that had ended', () => {
  const job = evening(cleaner, mate, cover);
  for (const person of [cleaner, mate, cover]) job.tap(person, at(18), 'arrive');
  job.tap(cover, at(18), 'start');
  job.tap(mate, at(19), 'leave');
  job.tap(supervisor, at(19), 'edit', { assignee_ids: [cover.id] });
  job.tap(cover, at(22), 'complete', PHOTOS);
  assert.deepEqual(timesIn(job), ['field 18-22 offJob', 'mate 18-19', 'cover 18-22']);
});

test('two supervisors’ changes to a crew both stand', () => {
  const job = evening(cleaner);
  const phone = job.offline();
  phone.tap(admin, at(1), 'edit', { assignee_ids: [cleaner.id, mate.id] });
  job.tap(supervisor, at(2), 'edit', { assignee_ids: [cover.id] });
  job.receive(phone);
  assert.deepEqual(job.order().assignee_ids, [cover.id, mate.id]);
});

test('cancelling takes a reason', () => {
  const job = evening(cleaner);
  assert.equal(job.tap(supervisor, 1, 'cancel').reason, 'invalid');
  job.tap(supervisor, 1, 'cancel', 'missed');
  assert.equal(job.order().cancel_reason, 'missed');
});

test('starting another job queues the end of the last visit, unless it is started for others', () => {
  const job = evening(supervisor);
  job.tap(supervisor, at(18), 'start');
  const queuedBy = (crew) =>
    orderOperations
      .start({ user: supervisor }, anOrder({ id: 'two', assignee_ids: [crew.id] }), [job.order()])
      .map(({ action, path }) => `${action} ${path}`);
  assert.deepEqual(queuedBy(supervisor), ['leave workOrders/one', 'move workOrders/two']);
  assert.deepEqual(queuedBy(cleaner), ['move workOrders/two']);
});

test('a visit that is too long or runs backwards is flagged, and its length is not given out', () => {
  for (const [end, flag] of [
    [25.5, 'long'],
    [90, 'long'],
    [17, 'reversed'],
  ]) {
    const job = work(evening(cleaner), cleaner, 18, end);
    assert.deepEqual(
      [timesIn(job), timeOnSiteOf(job.order())],
      [[`field 18-${end} ${flag}`], null],
    );
  }
  const forgotten = evening(cleaner);
  forgotten.tap(cleaner, at(18), 'start');
  assert.deepEqual(
    [25, 26].flatMap((hour) => timesIn(forgotten, at(hour))),
    ['field 18-', 'field 18- long'],
  );
});

test('a supervisor accepts, corrects, adds and strikes time, and each is kept with what it replaced', () => {
  const job = work(evening(cleaner, mate), cleaner, 18, 26);
  job.tap(supervisor, at(30), 'acceptVisit', job.visits()[0]);
  assert.deepEqual(
    [timesIn(job), timeOnSiteOf(job.order())],
    [['field 18-26', 'mate - missing'], at(8)],
  );

  correct(job, supervisor, job.visits()[0], 18, 22);
  correct(job, supervisor, job.visits()[1], 19, 21);
  correct(job, supervisor, { user_id: cover.id }, 20, 21);
  correct(job, supervisor, job.visits()[2], null, null);
  assert.deepEqual(timesIn(job), ['field 18-22', 'mate 19-21', 'cover -']);
  assert.deepEqual(job.visits()[0].corrections[1], {
    type: 'corrected',
    by: supervisor.id,
    at: at(99),
    reason: 'Forgot',
    was: { arrived_at: at(18), left_at: at(26) },
  });
  assert.equal(job.tap(mate, at(23), 'leave').outcome, 'unchanged');
});

test('only an admin corrects their own time, and impossible or stale corrections are lost', () => {
  const job = work(evening(supervisor, admin), supervisor, 18, 22);
  const [own, admins] = job.visits();
  for (const actor of [supervisor, clerk, cleaner])
    assert.equal(correct(job, actor, own, 17, 23).reason, 'forbidden');
  assert.equal(correct(job, supervisor, { ...own, user_id: mate.id }, 17, 23).reason, 'missing');
  assert.equal(correct(job, supervisor, { user_id: 'nobody' }, 17, 23).reason, 'missing');
  assert.equal(correct(job, admin, own, 17, 100).reason, 'invalid');
  assert.equal(correct(job, admin, own, 17, null).reason, 'invalid');

  const phone = job.offline();
  correct(phone, supervisor, admins, 18, 20);
  assert.equal(correct(job, admin, admins, 18, 21).outcome, 'applied');
  assert.equal(job.receive(phone)[0].outcome, 'conflict');
});

test('a whole job for two, with forty ticks, changes its order five times', () => {
  const checklist = Array.from({ length: 40 }, (_, room) => `Room ${room}`).join('\n');
  const job = openJob({ checklist, assignee_ids: [cleaner.id, mate.id] });
  const plans = [
    job.tap(cleaner, 1, 'start'),
    job.tap(cleaner, 2, 'locate', { latitude: 41, longitude: -87, accuracy: 20 }),
    job.tap(mate, 3, 'arrive'),
    ...job.checklist().tasks.map((line) => job.tap(mate, 4, 'tick', line)),
    job.tap(mate, 5, 'leave'),
    job.tap(cleaner, 6, 'complete', PHOTOS),
  ];
  assert.deepEqual([plans.filter(({ patch }) => patch).length, job.order().lines_done], [5, 40]);
});

test('one person has at most 100 visits on an order', () => {
  const job = evening(cleaner);
  job.tap(supervisor, 1, 'start');
  for (let hour = 1; hour <= 100; hour += 1) {
    job.tap(cleaner, at(hour), 'arrive');
    job.tap(cleaner, at(hour + 0.5), 'leave');
  }
  assert.equal(job.tap(cleaner, at(101), 'arrive').reason, 'invalid');
  assert.equal(job.tap(cleaner, at(102), 'complete', PHOTOS).outcome, 'applied');
});

test('a visit’s record follows its order to another building', () => {
  const job = evening(cleaner);
  job.tap(cleaner, at(18), 'start');
  job.tap(supervisor, at(19), 'edit', { site_id: 'annex' });
  assert.equal(job.visits()[0].site_id, 'annex');
});

test('the next job is the one that a person is on, else their earliest that is under way or not past due', () => {
  const [late, soon, later] = [0, 20, 44].map((hour) => anOrder({ scheduled_start: at(hour) }));
  assert.equal(nextJobOf(cleaner, [later, late, soon], at(10)), soon);
  assert.equal(nextJobOf(cleaner, [late], at(10)), null);
  assert.equal(nextJobOf(cleaner, [soon, { ...later, status: 'in_progress' }], at(10)), soon);

  const job = evening(cleaner);
  job.tap(cleaner, at(18), 'start');
  assert.equal(
    nextJobOf(cleaner, [{ ...late, status: 'in_progress' }, job.order()], at(19)),
    job.order(),
  );
  job.tap(cleaner, at(19), 'leave');
  assert.equal(nextJobOf(cleaner, [job.order(), soon], at(19)), soon);
  assert.equal(nextJobOf(cleaner, [job.order(), later], at(19)), job.order());
});

test('Start asks first when it is over two hours early, or by someone not on the crew', () => {
  const order = evening(cleaner).order();
  assert.deepEqual(
    [
      [cleaner, 16],
      [cleaner, 15.9],
      [supervisor, 18],
    ].map(([person, hour]) => doubtAboutStart(person, order, at(hour))),
    [null, 'early', 'forCrew'],
  );
});

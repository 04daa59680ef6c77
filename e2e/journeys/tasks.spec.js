import { expect, inDays, test } from '../support/fixtures.js';

const headings = (phone) => phone.all('list').getByRole('heading');

test('acceptance 5: a task due yesterday is Overdue, and a swipe moves it to Done', async ({
  company,
  phoneOf,
}) => {
  const phone = await phoneOf(await company.person('field'));
  await phone.openTab('Tasks');
  await phone.tap('Add a task');
  await phone.type('Title', 'Hand in timesheet');
  await phone.pickDay('Due, date', inDays(-1));
  await phone.tap('Save');
  await expect(headings(phone)).toHaveText(['Overdue']);

  await phone.swipe(phone.row('Hand in timesheet'));
  await expect(headings(phone)).toHaveText(['Done']);
  await expect.poll(() => company.all('tasks')).toMatchObject([{ done: true }]);
});

test('tasks are created, finished, undone, edited and deleted with no signal', async ({
  company,
  phoneOf,
}) => {
  const maria = await company.person('field');
  const old = await company.task(maria, { title: 'Old task' });
  const phone = await phoneOf(maria);
  await phone.openTab('Tasks');
  await phone.sees('Old task');
  await phone.loseSignal();

  await phone.tapText('Old task');
  await phone.tap('Delete task');
  await phone.confirm('Delete task');
  await phone.tap('New task');
  await phone.type('Title', 'Buy mops');
  await phone.tap('Save');
  await phone.tick('Buy mops');
  await expect(headings(phone)).toHaveText(['Done']);
  await phone.tap('Undo');
  await expect(headings(phone)).toHaveText(['Upcoming']);
  await phone.tapText('Buy mops');
  await phone.pickDay('Due, date', inDays(0));
  await phone.tap('Save');
  await expect(headings(phone)).toHaveText(['Today']);

  await phone.regainSignal();
  await expect
    .poll(() => company.all('tasks', ['title', '==', 'Buy mops']))
    .toMatchObject([{ done: false, due_at: expect.any(Number) }]);
  await expect.poll(() => company.read(old.path)).toMatchObject({ deleted: true });
});

test('a typed hour means what the picker shows beside it', async ({ company, phoneOf }) => {
  const phone = await phoneOf(await company.person('field'));
  await phone.launch('/edit/task');
  for (const [hour, half, shown] of [
    [12, 'AM', /^12:00\sAM$/],
    [12, 'PM', /^12:00\sPM$/],
    [9, 'AM', /^9:00\sAM$/],
    [17, 'AM', /^5:00\sPM$/],
  ]) {
    await phone.pickTime('Due, time', hour, half);
    await phone.sees(shown);
  }
});

test('a finished task offers Undo even when its list hears of it before the reply comes', async ({
  company,
  phoneOf,
}) => {
  const maria = await company.person('field');
  const task = await company.task(maria);
  const phone = await phoneOf(maria);
  await phone.openTab('Tasks');
  await phone.sees(task.title);
  await phone.context.route(/app-change/, () => {});

  await phone.tick(task.title);
  await company.update(task, { done: true, done_at: Date.now() });
  await expect(phone.button('Undo')).toBeVisible();
});

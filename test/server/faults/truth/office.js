import { SECOND } from '../../../../domain/time/durations.js';
import { reactToWrite } from '../../../../functions/src/records/reactions.js';

const times = (length, make) => Promise.all(Array.from({ length }, make));

/** Everyone but the phones' users, and the server itself. It seeds the company, and gives its deeds. */
export const openOffice = async ({ company, server }, staff, world) => {
  const { oneOf, newId } = world;
  const clerk = await company.person('office');
  const ids = staff.map(({ id }) => id);
  const events = [];

  const traced = (collection, facts) => {
    const id = newId();
    return { id, canary: `${collection}/${id}`, ...facts };
  };
  const inOrderMade = async (collection) =>
    (await company.all(collection)).filter(({ canary }) => canary);
  const any = async (collection) => oneOf(await inOrderMade(collection));

  const write = async (before, change) => {
    if (!before) return;
    await change(before);
    events.push({ before, after: await company.read(before.path) });
  };
  const edit = (record, fieldsFor) =>
    write(record, () => company.update(record, fieldsFor(record)));
  const destroy = (record) => write(record, ({ path }) => company.db.doc(path).delete());

  const addTicket = () =>
    company.ticket(clerk, traced('tickets', { assignee_id: oneOf([null, ...ids]) }));
  const addOrder = () => company.order(clerk, traced('workOrders', { assignee_ids: [oneOf(ids)] }));
  const addFile = () => company.file(clerk, traced('files', { field_visible: true }));
  const addTask = () => company.task(oneOf(staff), traced('tasks'));
  const addClient = () => company.client(clerk, traced('clients'));
  const addNotification = () => {
    const { canary } = traced('notifications');
    const words = { type: 'ticket_update', title: 'Ticket', body: 'Dana commented', read: true };
    return company.set(canary, { ...words, canary, user_id: oneOf(ids), created_at: Date.now() });
  };
  const flipStatus = ({ status }) => ({ status: status === 'open' ? 'resolved' : 'open' });

  await Promise.all([
    ...[times(16, addTicket), times(16, addOrder), times(6, addFile)],
    ...[times(6, addTask), times(6, addNotification), addClient()],
  ]);

  return {
    add: () => oneOf([addTicket, addOrder, addFile, addTask, addNotification])(),
    moveTicket: async () => edit(await any('tickets'), flipStatus),
    moveOrder: async () =>
      edit(await any('workOrders'), () => ({
        status: oneOf(['scheduled', 'in_progress', 'completed']),
      })),
    finishTask: async () =>
      edit(await any('tasks'), ({ done }) => ({ done: !done, done_at: done ? null : Date.now() })),
    reassignTicket: async () =>
      edit(await any('tickets'), () => ({ assignee_id: oneOf([null, ...ids]) })),
    reassignOrder: async () =>
      edit(await any('workOrders'), () => ({ assignee_ids: [oneOf(ids)] })),
    hideOrShow: async () =>
      edit(await any('files'), ({ field_visible }) => ({ field_visible: !field_visible })),
    comment: async () => {
      const comments = `${(await any('workOrders')).path}/comments`;
      await company.add(comments, clerk, traced(comments, { body: 'Mind the wet floor' }));
    },
    deleteFile: async () =>
      write(await any('files'), ({ path, field_visible, uploaded_by }) =>
        company.set(path, { deleted: true, field_visible, uploaded_by }),
      ),
    deleteOutright: async () => destroy(await any(oneOf(['notifications', 'tickets', 'tasks']))),

    // More than a feed carries.
    changeMany: async () =>
      Promise.all(
        (await inOrderMade('tickets')).map((ticket) =>
          edit(ticket, oneOf([flipStatus, ...Array(4).fill(() => ({}))])),
        ),
      ),

    changeRole: async () => {
      const person = await company.read(staff[1].path);
      await company.update(person, { role: person.role === 'field' ? 'supervisor' : 'field' });
    },

    staleEvent: () => events.length > 0 && reactToWrite(server, oneOf(events)),

    // It was asked for before writes that have already committed.
    slowCommit: async () => {
      const collection = oneOf(['clients', 'tickets']);
      const { id, path, ...fields } = await (collection === 'clients' ? addClient() : addTicket());
      const { canary } = traced(collection);
      await world.breathe();
      await company.set(canary, { ...fields, canary, updated_at: Date.now() - 20 * SECOND });
      world.needsAMinute ||= collection === 'tickets';
    },
  };
};

import { newRecordFields } from '../../domain/records/registry.js';

export const personWith = (role, id = role) => ({
  id,
  path: `profiles/${id}`,
  role,
  active: true,
  updated_at: 1,
});

export const [cleaner, supervisor, clerk] = ['field', 'supervisor', 'office'].map((role) =>
  personWith(role),
);

const recordIn =
  (collection, usual) =>
  ({ id = 'one', ...facts } = {}) => {
    const path = `${collection}/${id}`;
    const fields = newRecordFields(path, { ...usual, ...facts }, supervisor);
    return {
      ...fields,
      id,
      path,
      created_at: 1,
      updated_at: 1,
      ...usual,
      ...facts,
      ...(fields.checklist && { checklist: fields.checklist }),
    };
  };

export const aTicket = recordIn('tickets', {
  title: 'Leaking tap',
  number: 7,
  assignee_id: cleaner.id,
});

export const anOrder = recordIn('workOrders', {
  title: 'Nightly clean',
  number: 8,
  client_id: 'c',
  scheduled_start: 1000,
  assignee_ids: [cleaner.id],
});

export const aFile = recordIn('files', {
  name: 'Insurance.pdf',
  mime: 'application/pdf',
  size_bytes: 5,
  upload_state: 'uploaded',
});

/** The least that makes a valid record in each collection. */
export const LEAST_INPUT = {
  tickets: { title: 'Leak' },
  workOrders: { title: 'Clean', client_id: 'c', scheduled_start: 1e12 },
  series: {
    title: 'Clean',
    client_id: 'c',
    scheduled_start: 1e12,
    repeat: 'weekdays',
    weekdays: [1],
    first_on: '2001-09-09',
  },
  absences: { user_id: 'field', first_day: '2028-02-01', last_day: '2028-02-29' },
  closures: { extent: 'all', first_day: '2028-02-01', last_day: '2028-02-29' },
  comments: { body: 'Hello' },
  photos: { taken_at: 1, mime: 'image/jpeg', size_bytes: 5 },
  tasks: { title: 'Buy mops' },
  clients: { name: 'Harbor' },
  sites: { client_id: 'c', name: 'Tower', address: '1 Main St' },
  rfps: { title: 'Library', prospect_name: 'Westbrook', due_at: 1e12, owner_id: 'office' },
  bids: { amount: 100 },
  files: { name: 'a.pdf', mime: 'application/pdf', size_bytes: 5 },
};

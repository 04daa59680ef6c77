import { newRecordFields } from '../../domain/records.js';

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
    return {
      ...newRecordFields(path, { ...usual, ...facts }, supervisor),
      id,
      path,
      created_at: 1,
      updated_at: 1,
      ...usual,
      ...facts,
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

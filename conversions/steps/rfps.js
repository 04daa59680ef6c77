import { worthOf } from '../../domain/kinds/rfps.js';

const BLANKS = { notes: null, contact_name: null, phone: null, email: null, walkthrough_at: null };

const convertFields = (rfp) => ({ ...BLANKS, ...worthOf(rfp, []), ...rfp });

/** An RFP gains notes, a contact, a walk-through, and what it is worth. */
export const rfps = {
  server: {
    rfps: async (rfp, { db }) => {
      if ('accepted_value' in rfp) return null;
      const { docs } = await db.collection(`${rfp.path}/bids`).get();
      const bids = docs.map((bid) => bid.data());
      return { fields: worthOf(rfp, bids) };
    },
  },
  records: { rfps: convertFields },
  operations: {
    rfps: (operation) =>
      operation.type === 'create'
        ? { ...operation, values: convertFields(operation.values) }
        : operation,
  },
};

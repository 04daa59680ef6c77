/** Each file lies in one folder: its person's or its RFP's, else its client's, else the company's. */
export const folderOf = ({ person_id, rfp_id, client_id }) => {
  if (person_id) return { kind: 'person', owner_id: person_id };
  if (rfp_id) return { kind: 'rfp', owner_id: rfp_id };
  return client_id ? { kind: 'client', owner_id: client_id } : { kind: 'company', owner_id: null };
};

export const folderFiltersOf = ({ kind, owner_id }) =>
  kind === 'person' || kind === 'rfp'
    ? [[`${kind}_id`, '==', owner_id]]
    : [
        ['person_id', '==', null],
        ['rfp_id', '==', null],
        ['client_id', '==', owner_id],
      ];

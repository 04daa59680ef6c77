import { accessFrom, grantingWorkAt } from '../../domain/guides/grants.js';
import { withNobodyVouched } from '../../domain/guides/vouching.js';
import { BLANK_GUIDE, guidePathOf } from '../../domain/kinds/guides.js';
import { isManager } from '../../domain/people/roles.js';
import { kindOf } from '../../domain/records/registry.js';
import { findStored, recordOf } from '../../domain/records/stored.js';
import { pick, without } from '../../domain/shared/values.js';

const isManagersId = async (db, id) =>
  isManager(recordOf(await db.doc(`profiles/${id}`).get()) ?? {});

/** Nobody gains by a job that field staff moved, or that its assignee reopened. */
const vouchingPartOf = async (job, { db }) => {
  if (job.unvouched_ids || !kindOf(job.path).isOpen(job)) return null;
  const { site_id: mover, reopen_count: reopener } = job.changed_by ?? {};
  for (const id of [mover, reopener === job.assignee_id && reopener].filter(Boolean)) {
    if (!(await isManagersId(db, id))) return { fields: withNobodyVouched(job) };
  }
  return null;
};

/** A guide may have been begun between the deploy and the migration. */
const addToBegunGuide = async (db, path, notes) => {
  const snapshot = await db.doc(path).get();
  const written = snapshot.get('notes');
  if (!snapshot.exists || written?.includes(notes)) return;
  const now = new Date();
  await snapshot.ref.update(
    { notes: [written, notes].filter(Boolean).join('\n\n'), written_at: now, updated_at: now },
    { lastUpdateTime: snapshot.updateTime },
  );
};

const guideOf = ({ id, notes, created_at }, jobs, now) => ({
  ...BLANK_GUIDE,
  ...accessFrom(jobs, id, now),
  notes,
  written_at: now,
  created_at,
  path: guidePathOf(id),
});

const guidePartOf = async (site, server) => {
  const { id, notes } = site;
  if (notes === undefined) return null;
  if (notes) await addToBegunGuide(server.db, guidePathOf(id), notes);
  const now = Date.now();
  const stored = await findStored(server.db, grantingWorkAt(id, now));
  const jobs = await Promise.all(
    stored.map(async (job) => ({ ...job, ...(await vouchingPartOf(job, server))?.fields })),
  );
  return { additions: [guideOf(site, jobs, now)] };
};

const splitCreate = ({ values: { notes, ...values }, ...operation }) => {
  const change = { type: 'change', action: 'editGuide', fields: ['notes'], refs: [] };
  const ofNotes = { id: `${operation.id}-guide`, values: { notes }, seen: { notes: null } };
  return [{ ...operation, values }, ...(notes ? [{ ...operation, ...change, ...ofNotes }] : [])];
};

/** The part of an edit that concerns some fields. A notice keeps it only if it lost one of them. */
const partOf = ({ loss, ...operation }, fields) => {
  const lost = loss?.fields?.filter((field) => fields.includes(field));
  if ((lost ?? fields).length === 0) return [];
  const [values, seen] = [operation.values, operation.seen].map((each) => pick(each, fields));
  const notice = loss && { loss: { ...loss, ...(lost && { fields: lost }) } };
  return [{ ...operation, ...notice, fields, values, seen }];
};

const splitEdit = (operation) =>
  [
    ...partOf(operation, without(operation.fields, ['notes'])),
    ...partOf({ ...operation, action: 'editGuide' }, ['notes']),
  ].map((part, index) => (index === 0 ? part : { ...part, id: `${part.id}-guide` }));

const withGuideSeen = (draft) => {
  const [site] = Object.values(draft.seen);
  if (!site) return draft;
  const guide = { ...BLANK_GUIDE, id: site.id, path: guidePathOf(site.id), notes: site.notes };
  return { ...draft, seen: { ...draft.seen, [guide.path]: guide } };
};

/** A site's notes leave the directory for its guide. */
export const guides = {
  server: { tickets: vouchingPartOf, workOrders: vouchingPartOf, sites: guidePartOf },
  copy: {
    sites: (site, { heldOf, now }) =>
      'notes' in site ? [guideOf(site, ['tickets', 'workOrders'].flatMap(heldOf), now)] : [],
  },
  records: { sites: ({ notes, ...site }) => site },
  operations: {
    sites: (operation) => {
      if (!('notes' in operation.values)) return operation;
      return operation.type === 'create' ? splitCreate(operation) : splitEdit(operation);
    },
  },
  drafts: { SiteForm: withGuideSeen },
};

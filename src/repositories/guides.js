import { DIRECTORY } from '#sync/copy/querySpec';
import { OWN_GUIDES } from '#sync/lapsedGuides';
import { changeOperation, subjectOf } from '#sync/outbox/operations';

const [path, orderBy] = ['guides', ['created_at', 'asc']];

/** Every guide's words, for desk staff. A guide's other fields are current only while it is open. */
export const guideDirectory = { path, orderBy, keep: DIRECTORY, followedBy: 'written_at' };

/** The guides to where the user has work, which are kept with their photos. */
export const ownGuides = ({ id }) => ({
  ...OWN_GUIDES,
  orderBy,
  where: [['reader_ids', 'array-contains', id]],
});

export const guideOperations = {
  /** `guide` is as its user saw it. */
  edit: (context, site, guide, values) => changeOperation(site, 'editGuide', { ...values, guide }),
  editCaptions: (context, site, photo, values) =>
    changeOperation(photo, 'editCaptions', values, { subject: subjectOf(site) }),
  vouch: (context, job, user_ids) => changeOperation(job, 'vouch', { user_ids }),
};

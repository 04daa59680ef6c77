import { deskStaff, peopleIn } from '../records/readers.js';

/**
 * A site's notes and their photos, under the site's id. They hold door and alarm codes, so they lie
 * apart from the directory, and only the server writes the document.
 *
 * @typedef {object} Guide
 * @property {?string} notes
 * @property {?string} notes_es
 * @property {number} [written_at] When either of them last changed.
 * @property {import('../guides/grants.js').Grant[]} grants One a person. It lasts at least until
 *   its end, when the site's work is looked at again.
 * @property {string[]} reader_ids The people in `grants`.
 * @property {?number} next_at The first of their ends.
 * @property {{ item_id: string, at: number }[]} [supplies_asked] What open requests there ask for.
 */
export const BLANK_GUIDE = {
  notes: null,
  notes_es: null,
  grants: [],
  reader_ids: [],
  next_at: null,
};

export const guidePathOf = (siteId) => `guides/${siteId}`;

export const guides = {
  readers: [deskStaff, peopleIn('reader_ids')],
  isGuarded: true,
  keptBy: ({ reader_ids }) => reader_ids,
  keptPictures: (guide, photos) => photos,
};

import { accounts } from './steps/accounts.js';
import { contacts } from './steps/contacts.js';
import { files } from './steps/files.js';
import { rfps } from './steps/rfps.js';
import { searchWords } from './steps/searchWords.js';
import { checklists } from './steps/checklists.js';
import { reminders } from './steps/reminders.js';
import { reports } from './steps/reports.js';
import { schedule } from './steps/schedule.js';
import { seriesNews } from './steps/seriesNews.js';
import { guides } from './steps/guides.js';
import { siteSupervisors } from './steps/siteSupervisors.js';
import { threadStamps } from './steps/threadStamps.js';
import { thumbnails } from './steps/thumbnails.js';
import { typedComments } from './steps/typedComments.js';
import { visits } from './steps/visits.js';

/**
 * A step brings one subject from format 1 to today's shapes, on the server and on a phone. The app
 * bundles it, so it imports only from domain/. Tombstones are never handed to it.
 *
 * @typedef {object} Step
 * @property {Record<string, (record: object) => object>} [records] By collection: the whole record
 *   as it is today. It runs on Firestore's documents, and on the records in a phone's session, copy,
 *   drafts and kept files. It also meets records that are today's already, and must not change those.
 * @property {Record<string, (record: object, server: object) => Promise<ServerPart | null>>} [server]
 *   By collection: what takes other documents, or `server.company.zone`. It sees the record before
 *   this step's `records` does, and likewise must find nothing to do for one of today's.
 * @property {Record<string, (record: object, phone: object) => object[]>} [copy] By collection: the
 *   `additions` as a phone can work them out, with `phone.now` and `phone.heldOf(collection)`.
 * @property {Record<string, (operation: object) => object | object[]>} [operations] By collection:
 *   what a format 1 outbox entry becomes. One with a `loss` is a notice. Further entries need ids
 *   derived from the first, which keeps its own in case the server has a receipt for it.
 * @property {Record<string, (draft: object) => object>} [drafts] By route name: what a format 1
 *   draft becomes. Its `seen` records are converted afterwards, by this step's `records`.
 *
 * @typedef {object} ServerPart
 * @property {object} [fields] To set on the record.
 * @property {object[]} [additions] Records to make with it, each with a `path`, unless they exist.
 */

/** In order: each step is handed what those before it made. */
export const STEPS = [
  // One a line.
  seriesNews,
  checklists,
  schedule,
  visits,
  threadStamps,
  thumbnails,
  accounts,
  searchWords,
  files,
  rfps,
  contacts,
  typedComments,
  reminders,
  reports,
  siteSupervisors,
  guides,
];

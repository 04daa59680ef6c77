/**
 * A kind of record says here, once, what the rest of the app derives. It is exported below under
 * the name of its collection, and test/unit/kinds.test.js then names whatever it still lacks.
 *
 * @typedef {object} Kind
 * @property {string[]} [parents] The kinds that it lies under. It is read by whoever reads its parent.
 * @property {import('../records/readers.js').Reader[]} [readers] Who reads a top-level kind.
 * @property {string} [owner] The field that holds the one person who may write it directly.
 * @property {import('yup').ObjectSchema} [schema] What its creator enters.
 * @property {(values: object, context: { path: string, actor: object }) => object} [initial]
 *   The other fields that it starts with.
 * @property {Record<string, string | ((value: string, record: object) => string)>} [refersTo]
 *   For each field that holds ids of other records: their collection, or how to make the path.
 * @property {Record<string, object>} [actions] The ways to change it (see domain/changes).
 * @property {string} [titleField] The field that names it to a user.
 * @property {boolean} [isNumbered] The server gives it a `number`.
 * @property {boolean} [isSearched] The server keeps `search_words` of its title and number.
 * @property {boolean} [hasBytes] It stands for an object in the media store.
 * @property {boolean} [isGuarded] What lies under it is closed even to its owner, once it is.
 * @property {string} [entityType] A notification's `entity_type` when it points at one.
 * @property {(record: object) => boolean} [isOpen] Whether its `due_at` still calls for reminders.
 * @property {(record: object) => boolean} [isFinal] Whether it can no longer be edited.
 * @property {(record: object) => string[]} [responsibleFor] The people whose work it is.
 * @property {(record: object) => string[]} [keptBy] The people whose phones keep its thread.
 * @property {(record: object, photos: object[]) => object[]} [keptPictures] The photos whose bytes
 *   those phones fetch unasked. It is given the photos under the record that a phone holds.
 * @property {{ sortedBy: string, pageSize?: number }} [thread] It is a part of its parent's thread,
 *   which is read newest first: a page at a time, or whole if it has no `pageSize`.
 */

export { absences } from './absences.js';
export { clients } from './clients.js';
export { closures } from './closures.js';
export { comments } from './comments.js';
export { files } from './files.js';
export { formerStaff } from './formerStaff.js';
export { guides } from './guides.js';
export { hints } from './hints.js';
export { approvals, carryovers, companySettings, concerns, workedDays } from './hours.js';
export { inspections, scorecards } from './inspections.js';
export { ticks, visits } from './jobFacts.js';
export { notifications } from './notifications.js';
export { notificationSettings } from './notificationSettings.js';
export { photos } from './photos.js';
export { profiles } from './profiles.js';
export { bids, rfps } from './rfps.js';
export { scopeTemplates } from './scopeTemplates.js';
export { series } from './series.js';
export { activity, adminLog, deletionRequests, folders, personnel } from './serverRecords.js';
export { sites } from './sites.js';
export { supplyItems } from './supplyItems.js';
export { tasks } from './tasks.js';
export { tickets } from './tickets.js';
export { workOrders } from './workOrders.js';

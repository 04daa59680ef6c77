import { shiftCalendarDate } from '#domain/time/calendar';
import { EXPIRY_WARNING_DAYS } from '#domain/files/expiry';
import { folderFiltersOf } from '#domain/files/folders';
import { extensionOf } from '#domain/files/media';
import { isField } from '#domain/people/roles';
import { readableBy } from '#domain/records/registry';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

const needingAttentionOn = (day) => [
  ['person_left', '==', false],
  ['expires_on', '<=', shiftCalendarDate(day, EXPIRY_WARNING_DAYS)],
];

/** Current versions only. With `expiringAt` (a date), those that need attention then, soonest first. */
export const fileList = (
  user,
  { folder, owner = null, client, bid, category, search, expiringAt },
) => {
  const { where, ...readable } = readableBy(user, 'files');
  return {
    ...readable,
    search,
    where: [
      ...where,
      ...equalTo({ superseded: false, category, client_id: client, bid_id: bid }),
      ...(folder ? folderFiltersOf({ kind: folder, owner_id: owner }) : []),
      ...(expiringAt ? needingAttentionOn(expiringAt) : []),
    ],
    orderBy: expiringAt ? ['expires_on', 'asc'] : ['created_at', 'desc'],
  };
};

/** By id, which needs no index of its own. They are few enough for the phone to sort. */
export const filesAtSite = (user, site_id) => {
  const { where, ...current } = fileList(user, {});
  return { ...current, where: [...where, ...equalTo({ site_id })], orderBy: ['id', 'asc'] };
};

/** The hidden files that a user reads all the same. Field staff's folders do not count them. */
export const ownHiddenFiles = (user) => ({
  path: 'files',
  where: equalTo({ reader_id: user.id, field_visible: false, superseded: false }),
  orderBy: ['created_at', 'desc'],
});

export const filesAboutPeople = {
  path: 'files',
  where: [...equalTo({ superseded: false }), ['person_id', '>', '']],
  orderBy: ['person_id', 'asc'],
};

export const folderList = (user, kind) => ({
  path: 'folders',
  where: equalTo({ audience: isField(user) ? 'field' : 'desk', kind, empty: false }),
  orderBy: ['updated_at', 'desc'],
});

// The extension is taken from the name that it was picked with, which its user may then change.
const versionOf = (picked, details) => ({ ...picked, extension: extensionOf(picked), ...details });

export const fileOperations = {
  create: ({ user, newId }, { media, ...picked }, details) =>
    createOperation(user, `files/${newId()}`, versionOf(picked, details), { media }),
  edit: (context, file, values) => changeOperation(file, 'edit', values),
  remove: (context, file) => changeOperation(file, 'delete'),
  renew: ({ newId }, file, { media, ...picked }, details) => {
    const values = { ...versionOf(picked, details), successor_id: newId() };
    return changeOperation(file, 'renew', values, {
      media,
      mediaPath: `files/${values.successor_id}`,
    });
  },
};

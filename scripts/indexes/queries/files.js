import { isField } from '#domain/people/roles';
import {
  fileList,
  filesAboutPeople,
  filesAtSite,
  folderList,
  ownHiddenFiles,
} from '#repositories/files';
import { A_DAY, combinations, matching } from '../samples.js';

const PLACES = [
  {},
  { folder: 'company' },
  { folder: 'person', owner: 'p' },
  { client: 'c' },
  { expiringAt: A_DAY },
];

const DESK_PLACES = [...PLACES, { folder: 'rfp', owner: 'r' }, { bid: 'b' }];

export const app = (user) => [
  ...(isField(user) ? PLACES : DESK_PLACES).flatMap((place) =>
    combinations({ category: ['contract'], search: ['tap'] }).map((filters) =>
      fileList(user, { ...place, ...filters }),
    ),
  ),
  filesAtSite(user, 's'),
  isField(user) ? ownHiddenFiles(user) : filesAboutPeople,
  folderList(user, ['company', 'client']),
];

export const server = [
  matching('files', 'superseded', 'rfp_id'),
  matching('files', 'superseded', 'person_id', 'rfp_id', 'client_id'),
];

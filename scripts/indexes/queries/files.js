import { fileList, folderList } from '#repositories/files';
import { A_DAY, combinations, matching } from '../samples.js';

const PLACES = [
  {},
  { folder: 'company' },
  { folder: 'rfp', owner: 'r' },
  { client: 'c' },
  { bid: 'b' },
  { expiringAt: A_DAY },
];

export const app = (user) => [
  ...PLACES.flatMap((place) =>
    combinations({ category: ['contract'], search: ['tap'] }).map((filters) =>
      fileList(user, { ...place, ...filters }),
    ),
  ),
  folderList(user, ['company', 'client']),
];

export const server = [
  matching('files', 'superseded', 'rfp_id'),
  matching('files', 'superseded', 'rfp_id', 'client_id'),
];

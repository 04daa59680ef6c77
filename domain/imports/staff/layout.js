import { inviteSchema } from '../../kinds/profiles.js';
import { isAdmin } from '../../people/roles.js';
import { withMeaning } from '../columns.js';
import { HEADINGS, guessMeanings } from './headings.js';
import { rowMatcher, rowReader } from './rows.js';

export const staffLayout = {
  name: 'staff',
  isOpenTo: isAdmin,
  // Each row may send an e-mail.
  chunkSize: 5,
  meanings: [
    ...['name', 'first', 'last', 'secondLast', 'email', 'spareEmail', 'username', 'payrollId'],
    ...['role', 'position', 'phone', 'sparePhone', 'language', 'status', 'ended'],
  ],
  headings: HEADINGS,
  guessMeanings,
  changeMeaning: withMeaning,
  rowReader,
  rowMatcher,
  schema: inviteSchema,
};

import { isDeskStaff, isField, isOffice } from '../people/roles.js';
import { deskStaff, everyoneIf, isReaderOf, personIn } from '../records/readers.js';

/**
 * `reader_id` is the one person who reads a hidden file whatever their role: the person that it is
 * about, or else the member of field staff who uploaded it. So a demotion leaves nobody the
 * contracts that they filed.
 */
export const FILE_READERS = [deskStaff, everyoneIf('field_visible', true), personIn('reader_id')];

export const isAlwaysHidden = ({ rfp_id, person_id }) => Boolean(rfp_id || person_id);

export const usualVisibilityOf = (file) => !isAlwaysHidden(file) && file.category !== 'contract';

export const canManageFile = (person, file) =>
  isOffice(person) || (file.uploaded_by === person.id && isReaderOf(FILE_READERS, person, file));

export const canFileAbout = (person, personId) =>
  !personId || personId === person.id || isDeskStaff(person);

export const firstReaderOf = ({ person_id, rfp_id }, uploader) =>
  person_id ?? (isField(uploader) && !rfp_id ? uploader.id : null);

/** The `reader_id` of a file once it is about someone else, or about nobody. */
export const readerOnceAbout = ({ reader_id, uploaded_by }, personId) =>
  personId ?? (reader_id === uploaded_by ? reader_id : null);

import { number, string } from 'yup';
import { Problem } from '../shared/Problem.js';

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const PHOTO_TYPE = 'image/jpeg';
export const PDF_TYPE = 'application/pdf';
export const EXTENSION_PATTERN = /^[a-z0-9]{1,10}$/;

const PHOTO_SIDE = 1600;
const MIME_PATTERN = /^[a-z0-9.+-]{1,40}\/[a-z0-9.+_-]{1,100}$/;
const OFFICE = 'application/vnd.openxmlformats-officedocument';
const TYPES = new Map([
  ['pdf', PDF_TYPE],
  ['jpg', PHOTO_TYPE],
  ['jpeg', PHOTO_TYPE],
  ['png', 'image/png'],
  ['heic', 'image/heic'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['txt', 'text/plain'],
  ['csv', 'text/csv'],
  ['zip', 'application/zip'],
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['docx', `${OFFICE}.wordprocessingml.document`],
  ['xlsx', `${OFFICE}.spreadsheetml.sheet`],
  ['pptx', `${OFFICE}.presentationml.presentation`],
]);

// Pickers report a Numbers sheet as a zip, and a CSV as Excel's.
const VAGUE_TYPES = ['zip', 'txt', 'xls'].map((extension) => TYPES.get(extension));

export const mediaFields = {
  mime: string().required().matches(MIME_PATTERN),
  size_bytes: number().required().integer().min(1).max(MAX_UPLOAD_BYTES),
};

/** A key is its record's path, so no record can claim another's bytes. */
export const pendingMediaAt = (path) => ({ storage_key: path, upload_state: 'pending' });

export const checkUploadSize = (size, limit = MAX_UPLOAD_BYTES) => {
  if (size === 0) throw new Problem('emptyFile');
  if (size > limit) throw new Problem('fileTooLarge', { size, limit });
};

/** The one side to set when shrinking a photo, or null when it is small enough. */
export const photoResizeFor = ({ width, height }, side = PHOTO_SIDE) => {
  if (Math.max(width, height) <= side) return null;
  return width >= height ? { width: side } : { height: side };
};

// It has a letter, so that "Invoice 2027.01" has none.
const extensionIn = (name) => /\.(?!\d+$)([a-z0-9]{2,10})$/i.exec(name)?.[1].toLowerCase();

/** A name without its extension. */
export const stemOf = (name) => (extensionIn(name) && name.slice(0, name.lastIndexOf('.'))) || name;

/** The extension that fits a file's bytes. Its name decides unless its type is certain. */
export const extensionOf = ({ name, mime }) => {
  const usual = [...TYPES].find(([, type]) => type === mime)?.[0];
  return usual && !VAGUE_TYPES.includes(mime) ? usual : (extensionIn(name) ?? usual ?? null);
};

export const mimeFor = (name, reported) => {
  const mime = reported?.toLowerCase() ?? '';
  if (MIME_PATTERN.test(mime) && mime !== 'application/octet-stream') return mime;
  return TYPES.get(extensionIn(name)) ?? 'application/octet-stream';
};

/** A name for the disk and the share sheet that holds only letters, digits and dashes. */
export const safeFileName = (file) => {
  const extension = file.extension ?? extensionOf(file) ?? 'bin';
  const words = stemOf(file.name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[A-Za-z0-9]+/g);
  return `${words?.join('-').slice(0, 80) ?? 'file'}.${extension}`;
};

// SVG is left out: it can carry scripts.
export const isPicture = ({ mime }) => /^image\/(jpeg|png|heic|webp|gif)$/.test(mime);

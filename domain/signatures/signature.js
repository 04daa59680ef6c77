import { array, object, string } from 'yup';
import * as field from '../input/fields.js';
import { shortHash } from '../shared/shortHash.js';

/**
 * @typedef {object} Signature
 * @property {string} name The signer's.
 * @property {string} drawing An SVG path of straight lines, within `PAD`.
 * @property {number} signed_at
 * @property {string[]} covers A fingerprint of each thing as the signer saw it.
 */

export const PAD = { width: 600, height: 300 };
export const DRAWING_LENGTH = 20_000;
const MOST_COVERED = 3000;
const SHORTEST_STEP = 3;

export const signatureSchema = object({
  name: field.title(),
  drawing: string()
    .required({ key: 'signature' })
    .max(DRAWING_LENGTH)
    .matches(/^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})+$/, { message: { key: 'signature' } }),
  signed_at: field.time().required(),
  covers: array(string().required().max(100)).required().max(MOST_COVERED),
}).noUnknown();

export const BLANK_SIGNATURE = { name: '', drawing: '', signed_at: 0, covers: [] };

const within = (value, most) => Math.round(Math.min(Math.max(value, 0), most));

/** A drawing with one more point, which either `begins` a stroke or continues the last. */
export const withPoint = (drawing, point, { begins = false } = {}) => {
  const [x, y] = [within(point.x, PAD.width), within(point.y, PAD.height)];
  const [lastX, lastY] = drawing.slice(drawing.lastIndexOf('L') + 1).split(' ');
  const isNewStroke = begins || drawing === '';
  if (!isNewStroke && Math.hypot(x - lastX, y - lastY) < SHORTEST_STEP) return drawing;
  // A stroke starts with a line of no length, so that a dot shows.
  const longer = `${drawing}${isNewStroke ? `M${x} ${y}` : ''}L${x} ${y}`;
  return longer.length > DRAWING_LENGTH ? drawing : longer;
};

export const fingerprint = (id, ...facts) => `${id}:${shortHash(JSON.stringify(facts))}`;

export const idIn = (print) => print.slice(0, print.lastIndexOf(':'));

/** The `ids` of what was added or changed since a signature, and how many things were `removed`. */
export const changesSince = (signature, fingerprints) => {
  if (!signature) return { ids: [], removed: 0 };
  const [covered, present] = [new Set(signature.covers), new Set(fingerprints.map(idIn))];
  return {
    ids: fingerprints.filter((print) => !covered.has(print)).map(idIn),
    removed: signature.covers.filter((print) => !present.has(idIn(print))).length,
  };
};

import { array, object, string } from 'yup';
import { madeAt } from '../changes/tapTimes.js';
import * as field from '../input/fields.js';
import { linesOf } from '../jobs/checklist.js';
import { wordingOf } from '../scope/wording.js';
import { fingerprint } from '../signatures/signature.js';

/**
 * @typedef {{ text: string, text_es: ?string, lines: RatedLine[] }} Area
 *
 * @typedef {object} RatedLine
 * @property {string} id
 * @property {string} text With `text_es`, its words on the day of the inspection.
 * @property {?('pass' | 'fail' | 'na')} rating Null if nobody rated it.
 * @property {?string} note
 * @property {string[]} photo_ids
 */

export const RATINGS = ['pass', 'fail', 'na'];
export const LINE_NOTE_LENGTH = 500;
const MOST_AREAS = 500;

const wording = { text: field.requiredText(Infinity), text_es: field.text(Infinity) };

const lineSchema = object({
  id: field.reference().required(),
  ...wording,
  rating: string().oneOf(RATINGS).nullable().default(null),
  note: field.text(LINE_NOTE_LENGTH),
  photo_ids: array(field.reference().required()).required().default([]),
});

export const areasField = array(object({ ...wording, lines: array(lineSchema).required().min(1) }))
  .required()
  .min(1)
  .max(MOST_AREAS, { key: 'tooMany', max: MOST_AREAS });

const textsOf = ({ text, text_es }) => ({ text, text_es: text_es ?? null });

const joined = (headings) => ({
  text: headings.map(({ text }) => text).join(' · '),
  text_es: headings.some(({ text_es }) => text_es)
    ? headings.map((heading) => wordingOf(heading, 'es')).join(' · ')
    : null,
});

// Headings that follow one another, such as "Floor 2" and "Restrooms", name one area.
const groupsIn = (scope) => {
  const groups = [{ headings: [], tasks: [] }];
  for (const line of linesOf(scope)) {
    if (line.is_heading && groups.at(-1).tasks.length > 0) groups.push({ headings: [], tasks: [] });
    groups.at(-1)[line.is_heading ? 'headings' : 'tasks'].push(textsOf(line));
  }
  return groups
    .filter(({ tasks }) => tasks.length > 0)
    .map(({ headings, tasks }) => ({
      ...joined(headings.length > 0 ? headings : [{ text: scope.title }]),
      tasks,
    }));
};

/** Unrated areas from `{ title, checklist }`. One that two of a building's jobs share is there once. */
export const areasFrom = (scope) => {
  const distinct = new Map(groupsIn(scope).map((group) => [JSON.stringify(group), group]));
  return [...distinct.values()].map(({ tasks, ...name }, area) => ({
    ...name,
    lines: tasks.map((task, at) => ({ ...lineSchema.getDefault(), ...task, id: `${area}-${at}` })),
  }));
};

/** Every line of an inspection, each with the wording of its `area`. */
export const ratedLinesOf = ({ areas }) =>
  areas.flatMap((area) => area.lines.map((line) => ({ ...line, area: textsOf(area) })));

/** Passing an area leaves alone what has been rated in it. */
export const withRestPassed = (area) => ({
  ...area,
  lines: area.lines.map((line) => (line.rating ? line : { ...line, rating: 'pass' })),
});

/** The areas with `patchFor(line)` laid over one line. */
export const withLineChanged = (areas, lineId, patchFor) =>
  areas.map((area) =>
    area.lines.some(({ id }) => id === lineId)
      ? {
          ...area,
          lines: area.lines.map((line) =>
            line.id === lineId ? { ...line, ...patchFor(line) } : line,
          ),
        }
      : area,
  );

const asStored = (note) => (note ? lineSchema.fields.note.cast(note) : null);

const stillThere = (ids, photos) =>
  photos ? ids.filter((id) => photos.some((photo) => photo.id === id)) : ids;

/**
 * What a signature on an inspection stands for. It is the same for a form's values and its record.
 * A photo can be removed even from that, so `photos` are all that still count, if they are known.
 */
export const inspectionFingerprints = (inspection, photos) => [
  fingerprint('notes', asStored(inspection.notes)),
  ...ratedLinesOf(inspection).map(({ id, rating, note, photo_ids }) =>
    fingerprint(id, rating, asStored(note), stillThere(photo_ids, photos)),
  ),
];

/** An inspection's signature, timed however wrong its phone's clock was. */
export const signatureOn = ({ signature, sent_at, created_at }) =>
  signature && {
    ...signature,
    signed_at: madeAt({ tapped_at: signature.signed_at, sent_at, created_at }),
  };

import { object } from 'yup';
import { choice, reference } from '../input/fields.js';
import { KINDS, kindsWith } from '../records/registry.js';
import { pick } from '../shared/values.js';

/** A notification's `entity_type` for each collection that it can point at, and for a working day. */
export const ENTITY_TYPES = {
  ...Object.fromEntries(kindsWith('entityType').map((name) => [name, KINDS.get(name).entityType])),
  days: 'day',
};

const linkSchema = object({
  id: reference().required(),
  user_id: reference().required(),
  entity_type: choice(Object.values(ENTITY_TYPES)),
  entity_id: reference().required(),
}).required();

/** The part of a notification that a push carries, so that a tap can open its item. */
export const linkOf = (notification) => pick(notification, Object.keys(linkSchema.fields));

export const isLinkFor = (userId, link) =>
  linkSchema.isValidSync(link, { strict: true }) && link.user_id === userId;

/** Android decides a notification's sound by its channel. */
export const CHANNELS = { usual: 'work', quiet: 'quiet' };

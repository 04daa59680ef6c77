import { object } from 'yup';
import { choice, reference } from '../input/fields.js';
import { pick } from '../shared/values.js';

/** A notification's `entity_type` for each collection that it can point at. */
export const ENTITY_TYPES = {
  tickets: 'ticket',
  workOrders: 'work_order',
  tasks: 'task',
  rfps: 'rfp',
  files: 'file',
  profiles: 'profile',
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

import { array, object, string } from 'yup';
import * as field from '../input/fields.js';
import { ROLES } from '../people/roles.js';
import { NOTIFICATION_TYPES } from './notifications.js';
import { everyone } from '../records/readers.js';

export const LANGUAGES = ['en', 'es'];

const clockTime = () =>
  string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

export const ownDetailsSchema = object({ full_name: field.title(), phone: field.phone() });

/** Everything that people write on their own profile. */
export const ownProfileSchema = ownDetailsSchema.shape({
  language: field.choice(LANGUAGES, 'en'),
  avatar_path: field.text(200),
  muted_types: array(field.choice(NOTIFICATION_TYPES)).required(),
  quiet_hours: object({ from: clockTime(), to: clockTime(), zone: field.requiredText(64) })
    .nullable()
    .default(null),
  notifications_read_at: field.time(),
});

export const staffDetailsSchema = ownDetailsSchema.shape({
  position: field.text(field.TITLE_LENGTH),
});

export const inviteSchema = staffDetailsSchema.shape({
  email: field.email().required(field.REQUIRED),
  role: field.choice(ROLES, 'field'),
  // With none, the first phone that they sign in on decides.
  language: string().oneOf(LANGUAGES).nullable().default(null),
});

export const rejectionSchema = object({ reason: field.requiredText(500) });

export const profiles = {
  schema: inviteSchema,
  initial: () => ({
    active: true,
    erased: false,
    avatar_path: null,
    muted_types: [],
    quiet_hours: null,
    notifications_read_at: null,
  }),
  readers: [everyone],
  refersTo: { avatar_path: (path) => path },
  entityType: 'profile',
};

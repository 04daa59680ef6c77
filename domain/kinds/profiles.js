import { object, string } from 'yup';
import { editAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { ROLES, isDeskStaff } from '../people/roles.js';
import { mailboxField, usernameField } from '../people/usernames.js';
import { everyone } from '../records/readers.js';

export const LANGUAGES = ['en', 'es'];

export const ownDetailsSchema = object({ full_name: field.title(), phone: field.phone() });

/** Everything that people write on their own profile. */
export const ownProfileSchema = ownDetailsSchema.shape({
  language: field.choice(LANGUAGES, 'en'),
  avatar_path: field.text(200),
});

/** What a person signs in with: an e-mail or, for field staff who have none, a username. */
export const signInNameSchema = object({
  role: field.choice(ROLES, 'field'),
  email: mailboxField()
    .test('given', field.REQUIRED, (email, { parent }) => Boolean(email || parent.username))
    .test(
      'desk',
      { key: 'deskNeedsEmail' },
      (email, { parent }) => !parent.username || !isDeskStaff(parent),
    ),
  username: usernameField().when('email', {
    is: Boolean,
    then: (username) => username.transform(() => null),
  }),
});

const staffDetailsSchema = ownDetailsSchema.shape({ position: field.text(field.TITLE_LENGTH) });

const profileSchema = staffDetailsSchema.concat(signInNameSchema).shape({
  // With none, the first phone that they sign in on decides.
  language: string().oneOf(LANGUAGES).nullable().default(null),
});

// Entered with a profile, but stored in `personnel`, which only desk staff read.
const personnelFields = { payroll_id: field.text(40) };

export const inviteSchema = profileSchema.shape(personnelFields);

export const staffFormEdit = editAction({ schema: staffDetailsSchema.shape(personnelFields) });

export const newDeletionRequest = ({ id }) => ({
  user_id: id,
  status: 'pending',
  processed_at: null,
  reason: null,
});

export const rejectionSchema = object({ reason: field.requiredText(500) });

/** `invitation` is "unsent", then "sent" as an e-mail or a joining code, and then "accepted". */
export const profiles = {
  schema: profileSchema,
  initial: () => ({
    active: true,
    erased: false,
    invitation: 'unsent',
    avatar_path: null,
  }),
  readers: [everyone],
  refersTo: { avatar_path: (path) => path },
  entityType: 'profile',
  actions: {
    edit: editAction({
      schema: ownDetailsSchema,
      allowed: (person, profile) => person.id === profile.id,
    }),
  },
};

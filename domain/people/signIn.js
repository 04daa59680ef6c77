import { lazy, object, string } from 'yup';
import { REQUIRED, email } from '../input/fields.js';
import { loginAddressOf, usernameField } from './usernames.js';

export const CODE_MINUTES = 10;

export const codeField = (pattern, key) =>
  string()
    .transform((typed) =>
      typeof typed === 'string' ? typed.replace(/[\s-]/g, '').toUpperCase() : typed,
    )
    .required(REQUIRED)
    .matches(pattern, { message: { key }, excludeEmptyString: true });

export const addressSchema = object({ email: email().required(REQUIRED) });

export const codeSignInSchema = addressSchema.shape({ code: codeField(/^\d{6}$/, 'code') });

/** Whether what was typed to sign in is meant as an e-mail, and not as a username. */
export const isEmailLike = (login) => Boolean(login?.includes('@'));

export const passwordSignInSchema = object({
  login: lazy((login) => (isEmailLike(login) ? email() : usernameField()).required(REQUIRED)),
  password: string().required(REQUIRED),
});

export const addressOfLogin = (login) =>
  isEmailLike(login) ? login : loginAddressOf({ username: login });

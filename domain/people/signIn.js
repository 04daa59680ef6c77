import { object, string } from 'yup';
import { REQUIRED, email } from '../input/fields.js';

export const CODE_MINUTES = 10;

export const addressSchema = object({ email: email().required(REQUIRED) });

export const passwordSignInSchema = addressSchema.shape({ password: string().required(REQUIRED) });

export const codeSignInSchema = addressSchema.shape({
  code: string()
    .transform((typed) => (typeof typed === 'string' ? typed.replace(/[\s-]/g, '') : typed))
    .required(REQUIRED)
    .matches(/^\d{6}$/, { message: { key: 'code' }, excludeEmptyString: true }),
});

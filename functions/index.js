import { defineSecret, defineString } from 'firebase-functions/params';
import { checkSettings } from './src/checkSettings.js';
import { createFunctions } from './src/createFunctions.js';
import { productionServices } from './src/productionServices.js';

const settings = [
  defineString('COMPANY_NAME'),
  defineString('COMPANY_TIME_ZONE', { description: 'Such as America/Chicago' }),
  defineString('MAIL_FROM', { default: '' }),
  defineString('MEDIA_BUCKET_URL', { default: '' }),
  defineString('MEDIA_REGION', { default: 'us-east-1' }),
  defineString('PUSH_RELAY_URL', { default: '' }),
  defineString('APP_ID', { default: 'com.brightshift.app' }),
];

const secrets = {
  mail: [defineSecret('SMTP_URL')],
  media: [defineSecret('MEDIA_ACCESS_KEY'), defineSecret('MEDIA_SECRET_KEY')],
  push: [defineSecret('PUSH_RELAY_TOKEN')],
};

const params = [...settings, ...Object.values(secrets).flat()];
const read = (name) => params.find((param) => param.name === name).value();

// A function that cannot start fails its deploy, which is when a wrong setting is best heard of.
// The CLI also loads this file, with no settings, only to list the functions.
if (process.env.FUNCTION_TARGET) checkSettings(process.env);

export const app = createFunctions({ services: productionServices(read), secrets });

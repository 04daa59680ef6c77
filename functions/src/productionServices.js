import { logger } from 'firebase-functions';
import { createMailer } from './accounts/mailer.js';
import { createBucket } from './media/bucket.js';
import { createRelaySender } from './notifications/relaySender.js';

/** How to make each outside service from the settings. Each is made when it is first needed. */
export const productionServices = (read) => {
  const required = (name) => {
    if (!read(name)) throw new Error(`The setting ${name} is missing.`);
    return read(name);
  };
  const httpsAddress = (name) => {
    const address = read(name);
    if (address && !address.startsWith('https://')) {
      throw new Error(`The setting ${name} must start with https://.`);
    }
    return address;
  };

  return {
    company: () => ({ name: required('COMPANY_NAME'), zone: required('COMPANY_TIME_ZONE') }),
    mailer: () =>
      /^smtps?:\/\//.test(read('SMTP_URL'))
        ? createMailer({ url: read('SMTP_URL'), from: required('MAIL_FROM'), requireTLS: true })
        : null,
    bucket: () => {
      const url = httpsAddress('MEDIA_BUCKET_URL');
      if (!url) return null;
      return createBucket({
        url,
        region: required('MEDIA_REGION'),
        accessKeyId: required('MEDIA_ACCESS_KEY'),
        secretAccessKey: required('MEDIA_SECRET_KEY'),
      });
    },
    mediaRemover: (server) => async (key) => server.bucket?.remove(key),
    pushSender: () => {
      const url = httpsAddress('PUSH_RELAY_URL');
      if (url) {
        return createRelaySender({
          url,
          token: required('PUSH_RELAY_TOKEN'),
          appId: required('APP_ID'),
        });
      }
      logger.warn('PUSH_RELAY_URL is not set, so notifications show only inside the app.');
      return null;
    },
  };
};

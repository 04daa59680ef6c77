import { randomUUID } from 'node:crypto';
import { SECOND } from '../../../domain/time/durations.js';

const SAMPLE = 'Brightshift';

const demand = (isSo, fault) => {
  if (!isSo) throw new Error(fault);
};

const request = (url, options) =>
  fetch(url, { ...options, signal: AbortSignal.timeout(20 * SECOND) });

/** Does with a few bytes what a phone does with a photo, and what a stranger must not be able to. */
const tryBucket = async (bucket) => {
  const key = `checks/${randomUUID()}`;
  const file = { mime: 'text/plain', size_bytes: SAMPLE.length };
  const { url, headers } = await bucket.signUpload(key, file);
  const upload = () => request(url, { method: 'PUT', headers, body: SAMPLE });

  const { ok, status } = await upload();
  demand(ok, `It answered ${status} to a signed upload.`);
  try {
    const download = await bucket.signDownload(key);
    const [unsigned] = download.split('?');
    demand((await (await request(download)).text()) === SAMPLE, 'A signed download failed.');
    demand(!(await request(unsigned)).ok, 'Anyone can read the bucket.');
    demand(
      (await upload()).status === 412,
      'It ignores If-None-Match, so files can be overwritten.',
    );
  } finally {
    await bucket.remove(key);
  }
  demand(!(await bucket.has(key)), 'A deleted file is still there.');
};

const CHECKS = [
  {
    name: 'Token signing',
    service: 'auth',
    run: (auth) => auth.createCustomToken(randomUUID()),
    remedy:
      'Enable the IAM Service Account Credentials API, and give the functions’ service account the Service Account Token Creator role on itself.',
  },
  {
    name: 'Accounts',
    service: 'auth',
    run: (auth) => auth.listUsers(1),
    remedy:
      'Enable Authentication, and give the functions’ service account the Firebase Authentication Admin role.',
  },
  {
    name: 'SMTP',
    service: 'mailer',
    run: (mailer) => mailer.verify(),
    remedy: 'Check SMTP_URL and MAIL_FROM. The server must offer TLS, on port 587 or 465.',
  },
  {
    name: 'Media store',
    service: 'bucket',
    run: tryBucket,
    remedy:
      'Check MEDIA_BUCKET_URL and MEDIA_REGION. The bucket must be private, with a key that can read, write and list it.',
  },
  {
    name: 'Push relay',
    service: 'pushSender',
    run: (sender) => sender.verify(),
    remedy:
      'PUSH_RELAY_URL must lead to gorush through a proxy that lets in only the bearer of PUSH_RELAY_TOKEN.',
  },
];

/**
 * Tries each outside service with the functions' own account, secrets and network. It sends no mail
 * or push. A finding is `{ name, state: 'works' | 'absent' | 'fails', fault, remedy }`.
 */
export const checkServices = (server) =>
  Promise.all(
    CHECKS.map(async ({ name, service, run, remedy }) => {
      try {
        if (!server[service]) return { name, state: 'absent' };
        await run(server[service]);
        return { name, state: 'works' };
      } catch ({ message, cause }) {
        const fault = cause?.code ? `${message} (${cause.code})` : message;
        return { name, state: 'fails', fault, remedy };
      }
    }),
  );

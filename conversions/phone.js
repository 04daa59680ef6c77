import { FORMAT } from '../domain/records/format.js';
import { draftKeyOf } from '../src/sync/drafts.js';
import { convertDraft, convertOperation, convertRecord } from './convert.js';
import { OLD_COPY, convertCopy } from './oldCopy.js';
import { STEPS } from './steps.js';

// By how a key begins: the entries that its value becomes.
const CONVERSIONS = {
  session: (steps, key, profile) => [[key, convertRecord(steps, profile)]],

  'downloads/': (steps, key, kept) => [[key, { ...kept, file: convertRecord(steps, kept.file) }]],

  'outbox/': async (steps, key, operation, readPhone) =>
    operation.format === 1
      ? convertOperation(steps, operation, await readPhone()).map((entry) => [
          key.replace(/[^/]*$/, entry.id),
          { ...entry, format: FORMAT },
        ])
      : [[key, operation]],

  'draft/1/': (steps, key, stored) => {
    const draft = convertDraft(steps, stored);
    return [[draftKeyOf(key.split('/')[2], draft.route), draft]];
  },
};

// A damaged value is reported when its own turn comes.
const sessionAndOutboxIn = async (storage, keys) => {
  const read = (key) =>
    storage
      .getItem(key)
      .then(JSON.parse)
      .catch(() => null);
  const queued = keys.filter((key) => key.startsWith('outbox/'));
  const [session, ...outbox] = await Promise.all(['session', ...queued].map(read));
  return { session, outbox: outbox.filter(Boolean).sort((a, b) => a.order - b.order) };
};

// The old value goes last, so that an app ended halfway converts it again at its next launch.
const convertKey = async (storage, key, convert) => {
  const text = await storage.getItem(key);
  const entries = (await convert(JSON.parse(text))).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  const others = entries.filter(([name]) => name !== key);
  const [, replacement] = entries.find(([name]) => name === key) ?? [];
  if (others.length > 0) await storage.multiSet(others);
  if (!replacement) await storage.removeItem(key);
  else if (replacement !== text) await storage.setItem(key, replacement);
};

/**
 * Brings what earlier versions stored on this phone, for all its users, to today's shapes. It runs
 * before anything else reads storage. A value that cannot be converted is left as it is.
 */
export const convertPhone = async ({ storage, clock, report }, steps = STEPS) => {
  const keys = await storage.getAllKeys();
  const oldCopy = keys.filter((key) => key.startsWith(OLD_COPY));
  if (oldCopy.length > 0) {
    await convertCopy({ storage, clock }, steps, keys).catch(report);
    // Converted or not, it makes room for the rest, which the server does not have.
    await storage.multiRemove(oldCopy).catch(report);
  }

  let reading;
  const readPhone = () => (reading ??= sessionAndOutboxIn(storage, keys));
  for (const [start, convert] of Object.entries(CONVERSIONS)) {
    await Promise.all(
      keys
        .filter((key) => key.startsWith(start))
        .map((key) =>
          convertKey(storage, key, (value) => convert(steps, key, value, readPhone)).catch(report),
        ),
    );
  }
};

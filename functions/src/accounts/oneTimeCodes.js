import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

export const MOST_TRIES = 5;

const hashOf = (code, salt) => createHmac('sha256', salt).update(code).digest('hex');

export const secretsOf = (db, person) => db.collection(`${person.path}/secrets`);

/** A kind of code of which a person holds at most one, stored only as a hash. */
export const oneTimeCode = ({ name, letters, length, life }) => ({
  /** Takes the place of any earlier one. Resolves with `{ code, expires_at }`. */
  issue: async (db, person) => {
    const code = Array.from({ length }, () => letters[randomInt(letters.length)]).join('');
    const [salt, expires_at] = [randomUUID(), Date.now() + life];
    await secretsOf(db, person)
      .doc(name)
      .set(toStored({ hash: hashOf(code, salt), salt, tries: 0, expires_at }));
    return { code, expires_at };
  },

  /** Counts a try before answering it. Resolves with `{ isRight, wasLastTry }`. */
  spend: (db, person, code) =>
    retryOnContention(async () => {
      const snapshot = await secretsOf(db, person).doc(name).get();
      const { hash, salt, tries, expires_at } = recordOf(snapshot) ?? {};
      if (!hash || tries >= MOST_TRIES || Date.now() > expires_at) return {};
      const isRight = timingSafeEqual(Buffer.from(hash), Buffer.from(hashOf(code, salt)));
      const next = { tries: tries + 1, hash: isRight ? null : hash };
      await writeIfUnchanged(db.batch(), snapshot, next).commit();
      return { isRight, wasLastTry: next.tries === MOST_TRIES };
    }),
});

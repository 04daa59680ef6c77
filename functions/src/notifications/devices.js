import { object } from 'yup';
import { reference } from '../../../domain/input/fields.js';

export const devicesOf = (db, userId) =>
  db.collection('deviceTokens').where('user_id', '==', userId);

/** On a shared phone a token passes from user to user. Only its latest holder keeps it. */
export const evictEarlierHolders = ({ db }, { after }) =>
  db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      db.collection('deviceTokens').where('token', '==', after.token),
    );
    const [, ...earlier] = docs.sort((a, b) => (a.updateTime > b.updateTime ? -1 : 1));
    earlier.forEach(({ ref }) => transaction.delete(ref));
  });

const releaseSchema = object({ secret: reference().required().min(32) }).required();

/** Needs no session, so that a phone which signed out with no signal can still give up its token. */
export const releaseToken = async ({ db }, request) => {
  const { secret } = releaseSchema.validateSync(request);
  const { docs } = await db.collection('deviceTokens').where('secret', '==', secret).get();
  await Promise.all(docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })));
};

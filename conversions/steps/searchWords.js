import { comparableOf, searchTextOf, searchWordsOf } from '../../domain/records/search.js';
import { same } from '../../domain/shared/values.js';

// Format 1 stored "W-9" only as "w" and "9".
const addJoinedWords = async (record, { db }) => {
  const text = searchTextOf(record);
  const search_words = searchWordsOf(text);
  if (same(search_words, searchWordsOf(comparableOf(text)))) return null;
  // A record is read without its search words. One that has none yet gets today's from its trigger.
  const stored = (await db.doc(record.path).get()).get('search_words');
  return !stored || same(search_words, stored) ? null : { fields: { search_words } };
};

export const searchWords = { server: { tickets: addJoinedWords, files: addJoinedWords } };

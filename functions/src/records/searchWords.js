import { searchTextOf, searchWordsOf } from '../../../domain/records/search.js';
import { same } from '../../../domain/shared/values.js';
import { retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

export const refreshSearchWords = async ({ db }, { before, after }) => {
  const awaitsNumber = after.number === null;
  if (awaitsNumber || (before && searchTextOf(before) === searchTextOf(after))) return;

  // Events come out of order, so the words are made from the document as it is now.
  await retryOnContention(async () => {
    const current = await db.doc(after.path).get();
    if (!current.exists || current.get('deleted')) return;
    const search_words = searchWordsOf(searchTextOf(current.data()));
    if (same(search_words, current.get('search_words'))) return;
    await writeIfUnchanged(db.batch(), current, { search_words }).commit();
  });
};

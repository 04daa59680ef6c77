import { serverWordOf } from '#domain/records/search';
import { isTimeField } from '#domain/records/stored';
import { unique } from '#domain/shared/values';
import { sortFieldsOf } from '#sync/copy/querySpec';

/** Turns specs into queries for either of Firestore's SDKs, whose values do not mix. */
export const createQueries = (sdk, db) => {
  // Exact to the microsecond, or a cursor would skip or repeat records written together.
  const valueOf = (field, value) => {
    if (typeof value !== 'number' || !isTimeField(field)) return value;
    const seconds = Math.floor(value / 1000);
    return new sdk.Timestamp(seconds, Math.round((value - seconds * 1000) * 1000) * 1000);
  };

  const nameOf = (field) => (field === 'id' ? sdk.documentId() : field);

  const filterOf = ([field, operator, value]) =>
    sdk.where(nameOf(field), operator, valueOf(field, value));

  const unsorted = ({ path, where = [], anyOf = [], search = '' }) => {
    const word = serverWordOf(search);
    const filters = [
      ...where.map(filterOf),
      ...(word ? [sdk.where('search_words', 'array-contains', word)] : []),
      ...(anyOf.length > 0 ? [sdk.or(...anyOf.map(filterOf))] : []),
    ];
    return sdk.query(sdk.collection(db, path), sdk.and(...filters));
  };

  const sourceOf = (spec, { after, limit } = {}) => {
    if (spec.id) return sdk.doc(db, spec.path, spec.id);
    const fields = unique([...sortFieldsOf(spec), 'id']);
    return sdk.query(
      unsorted(spec),
      ...fields.map((field) => sdk.orderBy(nameOf(field), spec.orderBy[1])),
      ...(after ? [sdk.startAfter(...fields.map((field) => valueOf(field, after[field])))] : []),
      ...(limit ? [sdk.limit(limit)] : []),
    );
  };

  return { unsorted, sourceOf };
};

import { isObject } from '#domain/shared/values';

const KEY_FIELD = /_key$|^avatar_path$/;

/** Every key of the media store that a record names, however deep. */
const storageKeysIn = (record) =>
  Object.entries(record ?? {}).flatMap(([field, value]) => {
    if (isObject(value)) return storageKeysIn(value);
    return value && KEY_FIELD.test(field) ? [value] : [];
  });

/** A picture stays cached only while a record on the phone names it. This returns how to stop. */
export const dropUnnamedPictures = (copy, dropPicture) =>
  copy.onChange(({ before, after }) => {
    const named = storageKeysIn(before);
    const stillNamed = named.length > 0 ? storageKeysIn(after) : [];
    named.filter((key) => !stillNamed.includes(key)).forEach((key) => dropPicture(key));
  });

// Unsent work and drafts outlive a sign-out, under their author's id.
const AUTHOR_IN_KEY = /^(?:outbox|camera|draft\/\d+)\/([^/]+)/;
// An admin's draft of someone's details names them too.
const SUBJECT_IN_KEY = /^draft\/.*,id,([^,]+)/;

/** Removes what people whose data was deleted left on this phone. They can never return for it. */
export const removeWorkOf = async ({ storage, disk }, ids) => {
  if (ids.length === 0) return;
  const keys = await storage.getAllKeys();
  const theirs = keys.filter((key) =>
    [AUTHOR_IN_KEY, SUBJECT_IN_KEY].some((person) => ids.includes(person.exec(key)?.[1])),
  );
  if (theirs.length === 0) return;
  // The files first, because the keys are what shows that there is anything to remove.
  await Promise.all(ids.map((id) => disk.removeFolder(`outbox/${id}`)));
  await storage.multiRemove(theirs);
};

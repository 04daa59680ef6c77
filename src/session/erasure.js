import { isDeskStaff } from '#domain/people/roles';
import { unique } from '#domain/shared/values';
import { discardGuidesOf } from '#sync/drafts';

// Unsent work and drafts outlive a sign-out under their author's id. An admin's draft of someone's
// details names that person too.
const PERSON_IN_KEY = [
  /^(?:outbox|camera|draft\/\d+)\/([^/]+)/,
  /^draft\/.*\/(?:StaffForm|SignInName),id,([^,]+)/,
];

const peopleIn = (key) => PERSON_IN_KEY.flatMap((pattern) => pattern.exec(key)?.[1] ?? []);

/** Removes what a person whose data was deleted left on this phone. They can never return for it. */
export const removeWorkOf = async ({ storage, disk }, id) => {
  const theirs = (await storage.getAllKeys()).filter((key) => peopleIn(key).includes(id));
  // The files first, because the keys are what shows that there is anything to remove.
  await disk.removeFolder(`outbox/${id}`);
  if (theirs.length > 0) await storage.multiRemove(theirs);
};

/** Phones are shared, so whoever is signed in asks after the others who have left work here. */
export const checkOnAbsentAuthors = async (services, user) => {
  const { storage, backend } = services;
  const people = unique((await storage.getAllKeys()).flatMap(peopleIn));
  for (const id of people.filter((each) => each !== user.id)) {
    await backend.auth.ready();
    // With no signal, it is asked again at the next start.
    const profile = await backend.writer.read(`profiles/${id}`).catch(() => null);
    if (profile?.erased) await removeWorkOf(services, id);
    else if (profile && !(profile.active && isDeskStaff(profile)))
      await discardGuidesOf(storage, { id });
  }
};

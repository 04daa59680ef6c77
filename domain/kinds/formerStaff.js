import { everyone } from '../records/readers.js';
import { compareText } from '../shared/compareText.js';
import { chunksOf, indexById, pick, same, uniqueById } from '../shared/values.js';

// With every field at its longest, this many still fit in a document.
const MOST_ON_A_PAGE = 1500;
const LISTED = [
  ...['id', 'full_name', 'email', 'username', 'phone'],
  ...['position', 'role', 'language', 'erased'],
];

/**
 * Former staff come to outnumber the rest, so phones do not hold their profiles. The server lists
 * them as the `people` of a few pages, from which a search, an import or an export reads them all.
 */
export const formerStaff = { readers: [everyone] };

/** What is listed of a profile, or null if its person has not left. */
export const listingOf = (profile) => (profile?.active === false ? pick(profile, LISTED) : null);

/** The pages that change or are added once they agree with some `profiles`. */
export const pagesRevisedFor = (pages, profiles) => {
  const listings = new Map(profiles.map((profile) => [profile.id, listingOf(profile) ?? []]));
  const revised = pages.map(({ people }) =>
    people.flatMap((each) => listings.get(each.id) ?? each),
  );
  const placed = indexById(revised.flat());
  const leavers = [...listings.values()].flat().filter(({ id }) => !placed.has(id));
  for (const people of revised) people.push(...leavers.splice(0, MOST_ON_A_PAGE - people.length));
  return [...revised, ...chunksOf(MOST_ON_A_PAGE, leavers)]
    .map((people, number) => ({ path: `formerStaff/${number}`, number, people }))
    .filter(({ number, people }) => !same(people, pages[number]?.people));
};

const erasedLast = (a, b) => a.erased - b.erased || compareText(a.full_name, b.full_name);

/** Some `profiles` and whoever else is listed, by name. A profile is never older than its listing. */
export const withFormerStaff = (profiles, pages) =>
  uniqueById([
    ...pages.flatMap(({ people }) => people.map((listed) => ({ ...listed, active: false }))),
    ...profiles,
  ]).sort(erasedLast);

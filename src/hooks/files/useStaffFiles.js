import { coverageOf, namesAmong } from '#domain/files/coverage';
import { useToday } from '#hooks/app/useNow';
import { useLiveList } from '#hooks/data/useList';
import { useStaff } from '#hooks/directory/useDirectory';
import { filesAboutPeople } from '#repositories/files';

const MOST_NAMES = 30;

/** Which active staff, of one `role` or any, hold the files that are kept about people. */
export const useStaffFiles = (role) => {
  const today = useToday();
  const { records, isLoading, hasFailed, isPartial, refresh } = useLiveList(filesAboutPeople);
  // With only some of the files, people would seem to lack what they have.
  const isKnown = !isLoading && !hasFailed && !isPartial;
  const people = useStaff().records.filter((person) => isKnown && (!role || person.role === role));
  const standingsFor = (name) => coverageOf(name, { people, files: records, today });
  const names = namesAmong(isKnown ? records : [])
    .slice(0, MOST_NAMES)
    .map((name) => ({
      id: name,
      name,
      total: people.length,
      lacking: standingsFor(name).filter(({ isLacking }) => isLacking).length,
    }));
  return { names, standingsFor, isKnown, isLoading, hasFailed, refresh };
};

import { useTranslation } from 'react-i18next';
import { unvouchedOn } from '#domain/guides/vouching';
import { wordingsOf } from '#domain/guides/writing';
import { isDeskStaff, isManager } from '#domain/people/roles';
import { canRead, kindOf } from '#domain/records/registry';
import { useUser } from '#hooks/account/useAccount';
import { useActions } from '#hooks/data/useActions';
import { useKnown, useRecord } from '#hooks/data/useRecord';
import { useCopy } from '#hooks/data/useSources';
import { guideDirectory, guideOperations } from '#repositories/guides';
import { isRead } from '#sync/copy/lists';

export const useGuideActions = () => useActions(guideOperations);

/** The versions of a guide's "notes" or a photo's "caption", the user's language first. */
export const useWordings = (record, name) =>
  wordingsOf(record ?? {}, name, useTranslation().i18n.language);

/** Whether the phone holds every guide that has notes. */
export const useHasAllNotes = () => useCopy((copy) => isRead(copy.listOf(guideDirectory)));

export const useIsGuideOpen = (site) =>
  [useKnown('guides', site.id), isDeskStaff(useUser())].some(Boolean);

/** For a supervisor or admin: the people on an unfinished job who cannot read its site's guide. */
export const useShutOut = (job) => {
  const user = useUser();
  const unvouched = isManager(user) && kindOf(job.path).isOpen(job) ? unvouchedOn(job) : [];
  const guide = useRecord('guides', unvouched.length > 0 && job.site_id).record;
  const people = useCopy((copy) => copy.known('profiles'));
  if (!guide) return [];
  return unvouched.filter((id) => people.get(id)?.active && !canRead(people.get(id), guide));
};

import { useTranslation } from 'react-i18next';
import { unvouchedOn } from '#domain/guides/vouching';
import { wordingsOf } from '#domain/guides/writing';
import { isDeskStaff, isManager } from '#domain/people/roles';
import { canRead, kindOf } from '#domain/records/registry';
import { useUser } from '#hooks/account/useAccount';
import { useActions } from '#hooks/data/useActions';
import { useKnown } from '#hooks/data/useRecord';
import { useCopy } from '#hooks/data/useSources';
import { guideOperations } from '#repositories/guides';

export const useGuideActions = () => useActions(guideOperations);

/** The versions of a guide's "notes" or a photo's "caption", the user's language first. */
export const useWordings = (record, name) =>
  wordingsOf(record ?? {}, name, useTranslation().i18n.language);

export const useIsGuideOpen = (site) =>
  [useKnown('guides', site.id), isDeskStaff(useUser())].some(Boolean);

/** For a supervisor or admin: the people on an unfinished job who cannot read its site's guide. */
export const useShutOut = (job) => {
  const user = useUser();
  const guide = useKnown('guides', job.site_id);
  const people = useCopy((copy) => copy.known('profiles'));
  if (!guide || !isManager(user) || !kindOf(job.path).isOpen(job)) return [];
  return unvouchedOn(job).filter((id) => people.get(id)?.active && !canRead(people.get(id), guide));
};

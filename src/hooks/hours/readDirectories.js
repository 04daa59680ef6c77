import { withFormerStaff } from '#domain/kinds/formerStaff';
import { indexById } from '#domain/shared/values';
import { clientDirectory } from '#repositories/clients';
import { formerStaffPages, staffDirectory } from '#repositories/profiles';
import { siteDirectory } from '#repositories/sites';
import { isRead } from '#sync/copy/lists';

const KEPT = { staff: staffDirectory, clients: clientDirectory, sites: siteDirectory };

/** All `{ staff, clients, sites }`. The phone's own directory serves only while it is whole and live. */
export const readDirectories = async (read, { copy, reads }) => {
  const [held, lacking] = [{}, { pages: formerStaffPages }];
  for (const [name, spec] of Object.entries(KEPT)) {
    const list = copy.listOf(spec);
    if (reads.isLive(spec) && isRead(list)) held[name] = copy.rowsOf(list);
    else lacking[name] = spec;
  }
  const known = [...copy.known('profiles').values()];
  const { staff, pages, ...others } = { ...held, ...(await read(lacking)) };
  // What else the phone holds may be old, so it serves only for a leaver who is not listed yet.
  const listed = indexById(pages.flatMap(({ people }) => people));
  const unlisted = known.flatMap((each) => (listed.has(each.id) ? [] : { ...each, active: false }));
  return { ...others, staff: withFormerStaff([...unlisted, ...staff], pages) };
};

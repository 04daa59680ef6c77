import { DEMO_COMPANY } from '../../dev/company.js';
import { reactToWrite } from '../../functions/src/records/reactions.js';
import { openCompany } from './company.js';

/**
 * The server's handlers on a project of the emulators that runs no triggers, so that a test decides
 * when, how often and at what time each event is delivered.
 */
export const openDirectServer = (projectId) => {
  const company = openCompany(projectId);
  const server = {
    db: company.db,
    auth: company.auth,
    company: DEMO_COMPANY,
    mediaRemover: async () => {},
  };

  const trigger = async ({ path }, before = null) => {
    const after = await company.read(path);
    await reactToWrite(server, { before, after });
    return after;
  };
  const change = async (record, fields) => {
    const before = await company.read(record.path);
    await company.update(record, fields);
    return trigger(record, before);
  };
  const typesHeardBy = async (person) =>
    (await company.notificationsOf(person))
      .sort((a, b) => a.created_at - b.created_at)
      .map(({ type }) => type);

  return { company, server, trigger, change, typesHeardBy };
};

import { randomUUID } from 'node:crypto';
import { beforeEach } from 'node:test';
import { changeOn } from './calls.js';
import { openDirectServer } from './directServer.js';
import { LEAST_INPUT } from './records.js';

/** A direct server with fresh `staff` for each test, whose changes set off their reactions. */
export const openOffice = (projectId) => {
  const direct = openDirectServer(projectId);
  const { company, server, trigger, change } = direct;
  const staff = {};

  beforeEach(async () => {
    await company.reset();
    const roles = { maria: 'field', jose: 'field', dana: 'supervisor', priya: 'office' };
    for (const [id, role] of Object.entries(roles)) {
      staff[id] = await company.person(role, { id, full_name: `${id} Test` });
    }
  });

  const act = async (actor, record, action, input) => {
    const earlier = [await company.read(record.path), ...(await company.all('files'))];
    const answer = await changeOn(server, actor, record, action, input);
    for (const path of Object.keys(answer.records)) {
      await trigger(
        { path },
        earlier.find((each) => each.path === path),
      );
    }
    return answer;
  };

  const sendRenewal = (actor, file, input) =>
    act(actor, file, 'renew', { ...LEAST_INPUT.files, successor_id: randomUUID(), ...input });

  /** Gives the new version, uploaded. */
  const renew = async (actor, file, input) => {
    const successor_id = randomUUID();
    await sendRenewal(actor, file, { successor_id, ...input });
    return change({ path: `files/${successor_id}` }, { upload_state: 'uploaded' });
  };

  const upload = async (actor, facts) => trigger(await company.file(actor, facts));

  return { ...direct, staff, act, sendRenewal, renew, upload };
};

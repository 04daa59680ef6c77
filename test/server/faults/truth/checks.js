import assert from 'node:assert/strict';
import { rootOf } from '../../../../domain/records/paths.js';
import { canRead } from '../../../../domain/records/registry.js';
import { unique } from '../../../../domain/shared/values.js';
import { workingSetOf } from '../../../../src/repositories/workingSet.js';
import { screensOf, shownCount, shownRows } from './screens.js';

/** Each record that the office makes carries its own path, so any trace of it can be found. */
export const checkStorage = async (phone, company) => {
  const user = await company.read(phone.person.path);
  const stored = [...phone.storage.values.values()].join();
  const paths = unique([...stored.matchAll(/"canary":"(.+?)"/g)].map(([, path]) => path));
  const faults = await Promise.all(
    paths.map(async (path) => {
      const [record, root] = await Promise.all([path, rootOf(path)].map(company.read));
      return record && root && !record.deleted && canRead(user, root) ? [] : [path];
    }),
  );
  assert.equal(phone.workspace().user.role, user.role);
  assert.deepEqual(faults.flat(), [], `${user.full_name} still holds ${faults.flat()}`);
};

const versionsOf = (records) => records.map(({ path, updated_at }) => `${path} ${updated_at}`);

const checkRows = async (phone, name, spec) => {
  const wanted = await phone.oracle.page(spec);
  const shown = shownRows(phone.workspace(), spec);
  const length = Math.max(shown.length, spec.limit ?? Infinity);
  assert.deepEqual({ [name]: versionsOf(shown) }, { [name]: versionsOf(wanted.slice(0, length)) });
  return shown;
};

export const checkWorkingSet = async (phone) => {
  const { user } = phone.workspace();
  const { planAt, threadsOf } = workingSetOf(user);
  const check = (spec) => checkRows(phone, `${user.full_name}: ${spec.path}`, spec);
  const lists = Object.values(planAt(Date.now()))
    .flat()
    .filter(({ id }) => !id);
  const jobs = (await Promise.all(lists.map(check))).flat().filter(({ status }) => status);
  await Promise.all(jobs.flatMap(threadsOf).map(check));
};

export const checkScreens = (phone) => {
  const workspace = phone.workspace();
  const checks = Object.entries(screensOf(workspace.user)).map(async ([screen, spec]) => {
    const name = `${workspace.user.full_name}: ${screen}`;
    if (!spec.isTotals) return checkRows(phone, name, spec);
    const { count } = await phone.oracle.totals(spec);
    return assert.deepEqual({ [name]: shownCount(workspace, spec) }, { [name]: count });
  });
  return Promise.all(checks);
};

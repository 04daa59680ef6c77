import { randomUUID } from 'node:crypto';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { SECOND } from '../../domain/time/durations.js';
import { ownOrders } from '../../src/repositories/workOrders.js';
import { many } from './copyRig.js';
import { createRig } from './outboxRig.js';
import { anOrder, cleaner } from './records.js';

const checklist = many(40, (at) => `Room ${at + 101}: vacuum, dust and empty the bins`).join('\n');

/** The most that one of a job's forty ticks writes to storage, from the tap to its listener's echo. */
export const measureTickBytes = async () => {
  const orders = many(42, () => anOrder({ id: randomUUID(), checklist }));
  const rig = await createRig(...orders);
  const hear = () => {
    const rows = orders.map(({ path }) => rig.server.records.get(path));
    rig.copy.answer(ownOrders(cleaner), { rows });
    return rig.clock.pass(SECOND);
  };
  await hear();

  const { path } = orders[0];
  const costs = [];
  for (const line of orders[0].checklist) {
    const before = rig.storage.bytesWritten;
    await rig.orders.tick(rig.view(path), line);
    await rig.clock.pass(SECOND);
    await hear();
    costs.push(rig.storage.bytesWritten - before);
  }
  if (checklistOf(orders[0], rig.server.all(`${path}/ticks`)).done < costs.length)
    throw new Error('A tick did not arrive.');
  return Math.max(...costs);
};

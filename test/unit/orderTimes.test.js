import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endForNewStartTime, startForPickedTime } from '../../domain/jobs/orderTimes.js';

const at = (dayAndTime) => dayAndTime && new Date(`2027-01-${dayAndTime}`).getTime();
const shift = (start, end) => ({ scheduled_start: at(start), scheduled_end: at(end) });

for (const [before, hours, after] of [
  [['11T22:00', '12T06:00'], 0, ['12T00:00', '12T06:00']],
  [['11T22:00', '12T06:00'], 5, ['12T05:00', '12T06:00']],
  [['11T22:00', '12T06:00'], 20, ['11T20:00', '12T06:00']],
  [['12T00:00', '12T06:00'], 22, ['11T22:00', '12T06:00']],
  [['11T21:00', '11T23:00'], 1, ['12T01:00', '12T03:00']],
  [['11T09:00', '11T12:00'], 14, ['11T14:00', '11T17:00']],
  [['11T09:00', '14T17:00'], 7, ['11T07:00', '14T17:00']],
  [['11T22:00', null], 0, ['12T00:00', null]],
  [['11T01:00', null], 22, ['11T22:00', null]],
]) {
  test(`a job of ${before.join(' to ')} that is to start at ${hours}:00 is ${after.join(' to ')}`, () => {
    const order = shift(...before);
    const start = startForPickedTime(order, { hours, minutes: 0 });
    assert.deepEqual([start, endForNewStartTime(order, start)], after.map(at));
  });
}

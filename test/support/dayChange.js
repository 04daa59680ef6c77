import { setTimeout as pause } from 'node:timers/promises';
import { DEMO_COMPANY } from '../../dev/company.js';
import { SECOND } from '../../domain/time/durations.js';
import { isAfterMidnight } from '../../domain/time/workingDays.js';

const isSmallHoursIn = (span) => isAfterMidnight(DEMO_COMPANY.zone, Date.now() + span);

/** Waits out midnight or 04:00 if one comes within `span`, so that a test sees only one today. */
export const waitOutDayChange = async (span) => {
  while (isSmallHoursIn(0) !== isSmallHoursIn(span)) await pause(SECOND);
};

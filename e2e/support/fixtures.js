import { test as base, expect } from '@playwright/test';
import { drawRoom } from '../../dev/demo/pictures.js';
import { calendarDateOf, shiftCalendarDate } from '../../domain/time/calendar.js';
import { MINUTE } from '../../domain/time/durations.js';
import { openCompany } from '../../test/support/company.js';
import { waitOutDayChange } from '../../test/support/dayChange.js';
import { Phone } from './Phone.js';

process.env.TZ = 'America/Chicago';

export { expect };

export const test = base.extend({
  company: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const company = openCompany();
      await company.reset();
      await waitOutDayChange(2 * MINUTE);
      await provide(company);
    },
    // Neither that wait nor what the test before left to do takes any of this one's time.
    { auto: true, timeout: 4 * MINUTE },
  ],

  /** `phoneOf(person, options)` gives a phone, signed in if there is a person. None may log an error. */
  phoneOf: async ({ browser, company }, provide) => {
    const phones = [];
    await provide(async (person, options) => {
      const phone = await Phone.open(browser, options);
      phones.push(phone);
      // What the test has set up is whole only once the server has reacted to it.
      await Promise.all([phone.page.goto('/'), company.caughtUp()]);
      if (person) {
        await phone.signIn(person);
        await phone.hasStoredWorkingSet();
      }
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(errors).toEqual([]);
  },
});

export const photoFile = async (name = 'photo.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await drawRoom('lobby', { isClean: true }),
});

export const inDays = (days) => shiftCalendarDate(calendarDateOf(Date.now()), days);

export const csvFile = (...lines) => ({
  name: 'Spreadsheet.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

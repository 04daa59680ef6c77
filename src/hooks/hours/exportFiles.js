import { clientTableOf, staffTableOf } from '#domain/exports/directories';
import { buildingTableOf, payrollTableOf, visitTableOf } from '#domain/exports/hours';
import { orderTableOf, ticketTableOf } from '#domain/exports/jobs';
import { tallyByBuilding } from '#domain/hours/buildings';
import { partsOf, payrollOf } from '#domain/hours/payroll';
import { approvalQueriesFor } from '#domain/hours/queries';
import { unique } from '#domain/shared/values';
import { personnelList, personnelOf } from '#repositories/administration';
import { outlinesIn, ticketsReportedIn } from '#repositories/periods';
import { readHours, readHoursOf } from './readHours.js';

const readPayrollIds = async (read, specs) => {
  const personnel = Object.values(await read({ ...specs })).flat();
  return new Map(personnel.map(({ id, payroll_id }) => [id, payroll_id]));
};

const ofHours =
  (tableFor) =>
  async ({ read, sheet, period, personId, shown }) => {
    const found = await (personId
      ? readHoursOf(read, sheet.zone, personId)
      : readHours(read, sheet.zone, period, shown));
    const payroll = payrollOf(found.period, found, sheet);
    const ids = unique([...payroll.lines, ...found.visits].map(({ user_id }) => user_id));
    const payrollIds = await readPayrollIds(read, personnelOf(ids));
    const table = tableFor(payroll, found.visits, { ...sheet, payrollIds });
    return { table, isApproved: payroll.isApproved };
  };

/**
 * Each export's `{ table }`, and for hours whether they are approved. It is given `read`, the
 * `directories`, a `sheet`, and what to cover: a `period`, or all the hours of a `personId`.
 */
export const EXPORT_FILES = {
  payroll: ofHours((payroll, visits, sheet) => payrollTableOf(payroll, sheet)),
  visits: ofHours(visitTableOf),

  buildings: async ({ read, sheet, period }) => {
    const { orders, ...found } = await read({
      orders: outlinesIn(sheet.zone, period),
      ...approvalQueriesFor(period),
    });
    const isApproved =
      partsOf(period, found, sheet.zone).every(({ approval }) => approval) &&
      ![...found.ownCarryovers, ...found.openCarryovers].some(
        ({ is_open, last_day }) => is_open && last_day >= period.first_day,
      );
    const tallies = tallyByBuilding(orders, sheet.now);
    return { table: buildingTableOf(tallies, { ...period, isApproved }, sheet), isApproved };
  },

  tickets: async ({ read, sheet, period }) => {
    const { tickets } = await read({ tickets: ticketsReportedIn(sheet.zone, period) });
    return { table: ticketTableOf(tickets, sheet) };
  },
  orders: async ({ read, sheet, period }) => {
    const { orders } = await read({ orders: outlinesIn(sheet.zone, period, { withLines: true }) });
    return { table: orderTableOf(orders, sheet) };
  },

  clients: ({ directories, sheet }) => ({ table: clientTableOf(directories, sheet.t) }),
  staff: async ({ read, directories: { staff }, sheet }) => {
    const payrollIds = await readPayrollIds(read, [personnelList]);
    return { table: staffTableOf({ staff, payrollIds }, sheet.t) };
  },
};

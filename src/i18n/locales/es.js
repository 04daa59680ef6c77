import account from './es/account.json';
import admin from './es/admin.json';
import auth from './es/auth.json';
import board from './es/board.json';
import common from './es/common.json';
import directory from './es/directory.json';
import errors from './es/errors.json';
import exportWords from './es/exports.json';
import files from './es/files.json';
import home from './es/home.json';
import hours from './es/hours.json';
import spreadsheets from './es/import.json';
import inspections from './es/inspections.json';
import joining from './es/joining.json';
import notifications from './es/notifications.json';
import reporting from './es/reporting.json';
import reports from './es/reports.json';
import periods from './es/periods.json';
import review from './es/review.json';
import rfps from './es/rfps.json';
import signature from './es/signature.json';
import sites from './es/sites.json';
import schedule from './es/schedule.json';
import scope from './es/scope.json';
import sync from './es/sync.json';
import tasks from './es/tasks.json';
import thread from './es/thread.json';
import tickets from './es/tickets.json';
import visits from './es/visits.json';
import workOrders from './es/workOrders.json';

export const es = {
  account,
  admin,
  auth,
  board,
  common,
  directory,
  errors,
  exports: exportWords,
  files,
  home,
  hours,
  import: spreadsheets,
  joining,
  notifications,
  inspections,
  reporting,
  reports,
  review,
  signature,
  periods,
  rfps,
  sites,
  schedule,
  scope,
  sync,
  tasks,
  thread,
  tickets,
  visits,
  workOrders,
};

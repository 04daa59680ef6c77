import account from './en/account.json';
import admin from './en/admin.json';
import auth from './en/auth.json';
import board from './en/board.json';
import common from './en/common.json';
import directory from './en/directory.json';
import errors from './en/errors.json';
import exportWords from './en/exports.json';
import files from './en/files.json';
import home from './en/home.json';
import hours from './en/hours.json';
import spreadsheets from './en/import.json';
import inspections from './en/inspections.json';
import joining from './en/joining.json';
import notifications from './en/notifications.json';
import reporting from './en/reporting.json';
import reports from './en/reports.json';
import periods from './en/periods.json';
import review from './en/review.json';
import rfps from './en/rfps.json';
import signature from './en/signature.json';
import sites from './en/sites.json';
import schedule from './en/schedule.json';
import scope from './en/scope.json';
import sync from './en/sync.json';
import tasks from './en/tasks.json';
import thread from './en/thread.json';
import tickets from './en/tickets.json';
import visits from './en/visits.json';
import workOrders from './en/workOrders.json';

export const en = {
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

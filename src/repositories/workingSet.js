import { isDeskStaff } from '#domain/people/roles';
import { clientDirectory } from './clients.js';
import { guideDirectory, ownGuides } from './guides.js';
import { settingsDirectory } from './hours.js';
import { newestNotifications, ownSettings, unreadNotifications } from './notifications.js';
import { staffDirectory } from './profiles.js';
import { scheduleDirectories } from './schedule.js';
import { templateDirectory } from './scopeTemplates.js';
import { siteDirectory } from './sites.js';
import { supplyDirectory } from './supplies.js';
import { openTasks } from './tasks.js';
import { keptThreadOf } from './threads.js';
import { ownTickets } from './tickets.js';
import { ownOrders, ownRecentOrders } from './workOrders.js';

/** What every phone holds for its user without being asked. */
export const workingSetOf = (user) => ({
  planAt: (now) => ({
    lists: [
      ownTickets(user),
      ownOrders(user),
      ownRecentOrders(user, now),
      ownGuides(user),
      openTasks(user),
      newestNotifications(user),
      unreadNotifications(user),
      ownSettings(user),
    ],
    directories: [
      clientDirectory,
      siteDirectory,
      staffDirectory,
      supplyDirectory,
      settingsDirectory,
      ...scheduleDirectories(user, now),
      ...(isDeskStaff(user) ? [guideDirectory, templateDirectory] : []),
    ],
  }),
  threadsOf: (record) => keptThreadOf(user, record),
});

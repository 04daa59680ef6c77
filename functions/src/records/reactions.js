import { GrpcStatus } from 'firebase-admin/firestore';
import { kindNameOf } from '../../../domain/records/paths.js';
import { recountFolders } from '../files/folders.js';
import { settleRenewal } from '../files/renewal.js';
import { dropOldAvatar, removeBytes } from '../media/cleanup.js';
import { announceComment, announceWrite } from '../notifications/announce.js';
import { deliverNew } from '../notifications/delivery.js';
import { dropDeskNotifications } from '../notifications/demotion.js';
import { evictEarlierHolders } from '../notifications/devices.js';
import { remindAtOnce, scheduleReminders } from '../notifications/reminders.js';
import { markReadUpTo } from '../notifications/unread.js';
import { leaveSeriesCrews } from '../series/crews.js';
import { startSeries } from '../series/makeOrders.js';
import { refreshSearchWords } from './searchWords.js';
import { stampThread } from './threads.js';
import { copyTicketOntoOrders, linkToTicket } from './ticketLinks.js';

// Events repeat and come out of order, so every reaction is safe to run again.
const REACTIONS = {
  tickets: [announceWrite, scheduleReminders, refreshSearchWords, copyTicketOntoOrders],
  workOrders: [announceWrite, scheduleReminders, linkToTicket],
  series: [startSeries],
  rfps: [announceWrite, scheduleReminders],
  tasks: [scheduleReminders],
  files: [remindAtOnce, refreshSearchWords, settleRenewal, recountFolders, removeBytes],
  comments: [announceComment, stampThread],
  photos: [stampThread, removeBytes],
  profiles: [dropOldAvatar, markReadUpTo, leaveSeriesCrews, dropDeskNotifications],
  notifications: [deliverNew],
  deviceTokens: [evictEarlierHolders],
};

export const reactToWrite = async (server, write) => {
  if (!write.after) return;
  const reactions = REACTIONS[kindNameOf(write.after.path)] ?? [];
  const results = await Promise.allSettled(reactions.map((react) => react(server, write)));
  // Throwing asks for a retry, which cannot bring back a document that is gone.
  const failure = results.find(
    ({ status, reason }) => status === 'rejected' && reason.code !== GrpcStatus.NOT_FOUND,
  );
  if (failure) throw failure.reason;
};

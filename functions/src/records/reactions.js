import { kindNameOf } from '../../../domain/records/paths.js';
import { kindOf } from '../../../domain/records/registry.js';
import { announceDeletionRequest } from '../accounts/deletion.js';
import { keepFormerStaff } from '../accounts/formerStaff.js';
import { hintSmallerCount, recountFolders } from '../files/folders.js';
import { followOwnPerson, markFilesOfLeaver } from '../files/personFiles.js';
import { followRenewal } from '../files/renewal.js';
import { followGrants, startGuide } from '../guides/grants.js';
import { dateWriting } from '../guides/writing.js';
import { announceConcern } from '../hours/announceConcern.js';
import { keepCarryovers } from '../hours/carryovers.js';
import { keepWorkedDays } from '../hours/workedDays.js';
import {
  copyPhotoOntoFollowUps,
  reportLateTick,
  reportToInspection,
} from '../inspections/followUps.js';
import { announceScore, keepScorecard } from '../inspections/results.js';
import { announceLostProof } from '../jobs/announceLostProof.js';
import { announceRecord } from '../jobs/announceRecord.js';
import { reconcileVisits } from '../jobs/reconcileVisits.js';
import { dropOldAvatar, removeBytes } from '../media/cleanup.js';
import { announceComment, announceMoves, announceWrite } from '../notifications/announce.js';
import { deliverNew } from '../notifications/delivery.js';
import { evictEarlierHolders } from '../notifications/devices.js';
import { remindAtOnce, scheduleReminders } from '../notifications/reminders.js';
import { markReadUpTo } from '../notifications/unread.js';
import {
  dropDeskNotifications,
  dropNotificationsOfDeleted,
  dropNotificationsOfRefiled,
} from '../notifications/withdrawal.js';
import { linkToVisit, noteSuppliesAsked } from '../reporting/reactions.js';
import { bringFilesAlong, followOwnRfp } from '../rfps/filing.js';
import { revalueRfp } from '../rfps/worth.js';
import { carryUndoneLines } from '../scope/undoneLines.js';
import {
  announceOrder,
  followAbsence,
  followActivation,
  followArchiving,
  followClosure,
  followSeries,
} from '../series/reactions.js';
import { droppingPermanentFailure, finishAll } from '../shared/failures.js';
import { hintDeparture } from './departures.js';
import { refreshSearchWords } from './searchWords.js';
import { hintNewKeepers, hintThread } from './threads.js';
import { copyPhotoOntoOrders, copyTicketOntoOrders, linkToTicket } from './ticketLinks.js';

// Events repeat and come out of order, so every reaction is safe to run again.
const BY_KIND = {
  sites: [followArchiving, startGuide],
  guides: [dateWriting],
  tickets: [
    followGrants,
    announceWrite,
    announceMoves,
    copyTicketOntoOrders,
    linkToVisit,
    noteSuppliesAsked,
    reportToInspection,
  ],
  workOrders: [
    followGrants,
    announceOrder,
    announceRecord,
    linkToTicket,
    carryUndoneLines,
    reportToInspection,
  ],
  ticks: [reportLateTick],
  inspections: [keepScorecard, announceScore],
  visits: [reconcileVisits, keepCarryovers, keepWorkedDays],
  concerns: [announceConcern],
  series: [followSeries],
  absences: [followAbsence],
  closures: [followClosure],
  clients: [followArchiving],
  bids: [revalueRfp, bringFilesAlong],
  rfps: [bringFilesAlong, announceWrite],
  files: [
    remindAtOnce,
    followRenewal,
    followOwnRfp,
    followOwnPerson,
    dropNotificationsOfRefiled,
    recountFolders,
  ],
  folders: [hintSmallerCount],
  comments: [announceComment],
  photos: [copyPhotoOntoOrders, copyPhotoOntoFollowUps, announceLostProof],
  profiles: [
    dropOldAvatar,
    followActivation,
    keepFormerStaff,
    markFilesOfLeaver,
    dropDeskNotifications,
  ],
  notificationSettings: [markReadUpTo],
  deletionRequests: [announceDeletionRequest],
  notifications: [deliverNew],
  deviceTokens: [evictEarlierHolders],
};

// For every kind that declares the property.
const BY_PROPERTY = {
  isOpen: scheduleReminders,
  entityType: dropNotificationsOfDeleted,
  isSearched: refreshSearchWords,
  hasBytes: removeBytes,
  thread: hintThread,
  keptBy: hintNewKeepers,
};

const reactionsTo = (path) => [
  ...(BY_KIND[kindNameOf(path)] ?? []),
  ...Object.keys(BY_PROPERTY)
    .filter((property) => kindOf(path)?.[property])
    .map((property) => BY_PROPERTY[property]),
];

export const reactToWrite = async (server, write) => {
  const { path } = write.after ?? write.before;
  const reactions = [hintDeparture, ...(write.after ? reactionsTo(path) : [])];
  await finishAll(
    reactions.map((react) =>
      droppingPermanentFailure(`${react.name} for ${path}`, () => react(server, write)),
    ),
  );
};

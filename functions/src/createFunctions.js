import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { recordOf } from '../../domain/records/stored.js';
import { administer } from './accounts/administer.js';
import { join } from './accounts/joiningCodes.js';
import { admitCaller, followPasswordResets } from './accounts/sessions.js';
import { redeemCode, requestCode } from './accounts/signInCodes.js';
import { applyChanges } from './changes/applyChanges.js';
import { checkServices } from './deployment/checkServices.js';
import { manageHours } from './hours/manageHours.js';
import { importRows } from './imports/importRows.js';
import { readWorkbook } from './imports/readWorkbook.js';
import { signMedia } from './media/signMedia.js';
import { sendTestNotification } from './notifications/announce.js';
import { releaseToken } from './notifications/devices.js';
import { SWEEP_SECONDS, sweepIfMigrated } from './sweeps/sweep.js';
import { giveNumber } from './records/numbering.js';
import { reactToWrite } from './records/reactions.js';
import { foreseeOwnJobs } from './series/foreseeOwnJobs.js';
import { fromServedApp } from './shared/appVersions.js';
import { answer } from './shared/calls.js';
import { droppingPermanentFailure, finishAll } from './shared/failures.js';
import { isConversion } from './shared/migration.js';
import { openServer } from './shared/server.js';

/** Every Cloud Function, bound to the outside services that the entry hands in. */
export const createFunctions = ({
  services,
  secrets: { mail = [], media = [], push = [] } = {},
}) => {
  const server = openServer(services);

  const onceMigrated = async (handle, ...inputs) => {
    await server.requireMigrated();
    return handle(server, ...inputs);
  };

  const forAnyone = (handle, secrets = []) =>
    onCall({ secrets }, ({ data }) => answer(() => handle(server, data)));

  const forStaff = (handle, secrets = [], options = {}) =>
    onCall({ secrets, ...options }, ({ auth, data }) =>
      answer(async () =>
        onceMigrated(handle, fromServedApp(data), await admitCaller(server, auth)),
      ),
    );

  const afterWrite = (document, secrets = []) =>
    onDocumentWritten({ document, secrets, retry: true }, ({ data }) =>
      isConversion(data)
        ? null
        : onceMigrated(reactToWrite, {
            before: recordOf(data.before),
            after: recordOf(data.after),
          }),
    );

  // One instance, where new records take turns at the counter. A series' orders come numbered, and
  // pass through side by side.
  const numbering = (collection) =>
    onDocumentCreated(
      { document: `${collection}/{id}`, retry: true, maxInstances: 1, concurrency: 500 },
      ({ data }) =>
        data.get('number') === null &&
        droppingPermanentFailure(`the number of ${data.ref.path}`, () =>
          giveNumber(server, data.ref.path),
        ),
    );

  return {
    change: forStaff(applyChanges),
    signMedia: forStaff(signMedia, media),
    administer: forStaff(administer, [...mail, ...media, ...push]),
    importRows: forStaff(importRows, mail),
    readWorkbook: forStaff(readWorkbook, [], { memory: '1GiB' }),
    manageHours: forStaff(manageHours),
    foreseeOwnJobs: forStaff(foreseeOwnJobs),
    sendTestNotification: forStaff(sendTestNotification),
    // Admitting its caller is all that it is for: that ends the sessions of an earlier password.
    noteSignIn: forStaff(() => {}),
    join: forAnyone(join),
    requestCode: forAnyone(requestCode, mail),
    redeemCode: forAnyone(redeemCode),
    releaseToken: forAnyone(releaseToken),
    afterRecord: afterWrite('{collection}/{id}', [...media, ...push]),
    afterComment: afterWrite('{collection}/{id}/comments/{commentId}'),
    afterBid: afterWrite('rfps/{id}/bids/{bidId}'),
    afterPhoto: afterWrite('{collection}/{id}/photos/{photoId}', media),
    checkDeployment: onDocumentCreated(
      {
        document: 'deploymentChecks/{id}',
        secrets: [...mail, ...media, ...push],
        timeoutSeconds: 170,
      },
      async ({ data }) => data.ref.update({ findings: await checkServices(server) }),
    ),
    afterTick: afterWrite('workOrders/{id}/ticks/{tickId}'),
    numberTicket: numbering('tickets'),
    numberOrder: numbering('workOrders'),
    sweep: onSchedule(
      { schedule: 'every 5 minutes', secrets: push, timeoutSeconds: SWEEP_SECONDS },
      () => finishAll([sweepIfMigrated(server), followPasswordResets(server, Date.now())]),
    ),
  };
};

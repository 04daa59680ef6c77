import pLimit from 'p-limit';
import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { PDF_TYPE } from '#domain/files/media';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useShareMade } from '#hooks/files/useFileBytes';
import { serviceReport } from '../../reports/serviceReport.js';

// Any more would wait for a connection, and on a slow link be given up as stalled.
const DOWNLOADS_AT_ONCE = 4;

/** Gives a function that makes a completed order's PDF on the phone and opens the share sheet. */
export const useServiceReport = (order, photoList, checklist) => {
  const { t } = useTranslation('workOrders');
  const { camera, company, disk, printer } = useApp().services;
  const { downloads, outbox } = useWorkspace();
  const format = useFormat();
  const place = usePlace(order);
  const nameOf = useNames();
  const shareMade = useShareMade();

  const fileOf = (photo) => {
    const unsent = outbox.ledger.at(photo.path).find(({ media }) => media);
    if (unsent) return disk.uriOf(unsent.media);
    return photo.upload_state === 'uploaded'
      ? downloads.localUriOf({ ...photo, name: 'photo' })
      : null;
  };

  return async () => {
    const records = (await photoList.readAll()).filter(
      ({ upload_state }) => upload_state !== 'failed',
    );
    const files = await pLimit(DOWNLOADS_AT_ONCE).map(records, fileOf);
    const photos = [];
    // Fetched side by side, but decoded one at a time to spare a cheap phone's memory.
    for (const [at, file] of files.entries())
      photos.push({ ...records[at], picture: file && (await camera.shrinkToDataUri(file)) });
    const pdf = await printer.toPdf(
      serviceReport({
        t,
        format,
        company,
        order,
        photos,
        checklist: await checklist.readAll(),
        ...place,
        crew: order.assignee_ids.map(nameOf),
      }),
    );
    await shareMade(
      { name: `${t('report.title')} ${order.number ?? ''}`, mime: PDF_TYPE },
      (target) => disk.keep(pdf, target),
    );
  };
};

import pLimit from 'p-limit';
import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { PDF_TYPE } from '#domain/files/media';
import { isCounted } from '#domain/kinds/photos';
import { useWithNames } from '#hooks/directory/useDirectory';
import { useShareMade } from '#hooks/files/useFileBytes';
import { createReportFormat } from '../../reports/reportFormat.js';

// Any more would wait for a connection, and on a slow link be given up as stalled.
const DOWNLOADS_AT_ONCE = 4;

/**
 * Gives `withPictures(photos)`, which adds to each a `picture` to print, or null while it is still on
 * another phone. Those that will never arrive are left out.
 */
export const usePrintedPhotos = () => {
  const { camera, disk } = useApp().services;
  const { downloads, outbox } = useWorkspace();

  const fileOf = (photo) => {
    const unsent = outbox.ledger.at(photo.path).find(({ media }) => media);
    if (unsent) return disk.uriOf(unsent.media);
    return photo.upload_state === 'uploaded'
      ? downloads.localUriOf({ ...photo, name: 'photo' })
      : null;
  };

  return async (photos) => {
    const records = photos.filter(isCounted);
    const files = await pLimit(DOWNLOADS_AT_ONCE).map(records, fileOf);
    const printed = [];
    // Fetched side by side, but decoded one at a time to spare a cheap phone's memory.
    for (const [at, file] of files.entries())
      printed.push({ ...records[at], picture: file && (await camera.shrinkForPrint(file)) });
    return printed;
  };
};

/**
 * Gives `share(name, report, facts)`, which makes a PDF on the phone and opens the share sheet.
 * `report({ t, format, company, nameOf, ...facts })` gives its HTML.
 */
export const useShareReport = () => {
  const { t } = useTranslation();
  const { company, disk, printer } = useApp().services;
  const withNames = useWithNames();
  const shareMade = useShareMade();

  return async (name, report, facts) => {
    const format = createReportFormat({ t, company });
    const html = await withNames((nameOf) => report({ t, format, company, nameOf, ...facts }));
    const pdf = await printer.toPdf(html);
    await shareMade({ name, mime: PDF_TYPE }, (target) => disk.keep(pdf, target));
  };
};

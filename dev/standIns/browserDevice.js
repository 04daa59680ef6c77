import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { safeFileName } from '../../domain/files/media.js';
import { otherApps } from '../../src/services/otherApps.js';
import { browserDisk as disk } from './browserDisk.js';
import { FAKE_MEDIA_FOLDER } from './mediaStore.js';
import { switches } from './switches.js';

const saveAs = async (uri, file) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: safeFileName({ name: 'photo', ...file }),
  }).click();

const PdfView = ({ uri, title }) =>
  createElement('iframe', {
    src: `${uri}#toolbar=0&view=FitH`,
    title,
    style: { flex: 1, border: 0 },
  });

/** A browser's versions of what only a phone has. */
export const browserDevice = (standInsUrl) => ({
  persistence: browserLocalPersistence,
  disk,
  biometrics: {
    isAvailable: async () => true,
    confirm: async (message) => globalThis.confirm(message),
  },
  fileViewer: { share: saveAs, open: saveAs, PdfView },
  printer: {
    toPdf: async (body) =>
      URL.createObjectURL(
        await (await fetch(`${standInsUrl}/pdf`, { method: 'POST', body })).blob(),
      ),
  },
  imageCache: {
    find: (key) => disk.uriOf(`${FAKE_MEDIA_FOLDER}/${key}/bytes`).catch(() => null),
    remove: (key) => disk.removeFolder(`${FAKE_MEDIA_FOLDER}/${key}`),
    clear: () => disk.removeFolder(FAKE_MEDIA_FOLDER),
  },
  otherApps: {
    ...otherApps,
    systemSettings: async () => switches.set({ pushPermission: 'granted' }),
  },
});

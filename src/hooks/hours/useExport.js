import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { csvOf } from '#domain/exports/csv';
import { sheetFor } from '#domain/exports/tables';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useBusy } from '#hooks/app/useFeedback';
import { useWholeReader } from '#hooks/data/useWholeRead';
import { useShareMade } from '#hooks/files/useFileBytes';
import { EXPORT_FILES } from './exportFiles.js';
import { readDirectories } from './readDirectories.js';

/**
 * `share(file, scope)` makes one of the EXPORT_FILES from the server's records, and opens the share
 * sheet. Leaving the screen gives it up.
 */
export const useExport = () => {
  const { t } = useTranslation('exports');
  const { disk } = useApp().services;
  const [zone, readWhole, shareMade] = [useCompanyZone(), useWholeReader(), useShareMade()];
  const workspace = useWorkspace();
  const [run, isBusy] = useBusy();
  const [progress, setProgress] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  const make = async (file, scope, signal) => {
    const directories = await readDirectories((specs) => readWhole(specs, { signal }), workspace);
    const sheet = sheetFor(directories, { t, zone, now: Date.now() });
    const read = (specs) => readWhole(specs, { signal, onProgress: setProgress });
    const { table, isApproved } = await EXPORT_FILES[file]({ read, sheet, directories, ...scope });
    const name = [
      t(`file.${file}.title`),
      sheet.nameOf(scope.personId),
      scope.period?.first_day,
      scope.period?.last_day,
      isApproved === false && t('hours:notApproved'),
    ];
    if (signal.aborted) return;
    await shareMade({ name: `${name.filter(Boolean).join(' ')}.csv`, mime: 'text/csv' }, (target) =>
      disk.writeText(target, csvOf(table)),
    );
  };

  const share = (file, scope = {}) =>
    run(() => {
      running.current = new AbortController();
      const { signal } = running.current;
      setProgress(null);
      return make(file, scope, signal).catch((error) => signal.aborted || Promise.reject(error));
    });
  return { share, isBusy, progress };
};

import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useApp } from '#context/AppContext';
import { checkUploadSize } from '#domain/files/media';
import { MOST_IMPORT_BYTES } from '#domain/imports/layouts';
import { markRows } from '#domain/imports/preview';
import { readTables } from '#domain/imports/table';
import { useOnlineCall } from '#hooks/account/useAccount';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useShareMade } from '#hooks/files/useFileBytes';

/**
 * An import from choosing its file to its last chunk. `preview` holds the file's `name` and `tables`,
 * the user's choices (`table`, `meanings`, `decided`, `owner`) and the `rows` that follow from them.
 */
export const useImport = (layout, existing) => {
  const { lock, services } = useApp();
  const call = useOnlineCall();
  const shareMade = useShareMade();
  const today = useWorkingDay();
  const [preview, setPreview] = useState(null);
  const hasLeft = useRef(false);
  useEffect(() => () => void (hasLeft.current = true), []);

  // Choices arrive from a picker, and the directory may have changed while it was open.
  const revise = useLatestCallback((choices) => {
    const next = { ...preview, ...choices };
    setPreview({ ...next, rows: markRows(next.table, layout, { ...next, existing, today }) });
  });
  const guessesFor = (table) => ({
    table,
    meanings: layout.guessMeanings(table.columns),
    decided: [],
    owner: null,
  });
  const replaceRows = (rows) => {
    const byLine = new Map(rows.map((row) => [row.line, row]));
    setPreview((current) => ({
      ...current,
      rows: current.rows.map((row) => byLine.get(row.line) ?? row),
    }));
  };

  const chooseFile = async () => {
    const document = await lock.withoutLocking(services.documents.choose);
    if (!document) return;
    checkUploadSize(await services.disk.sizeOf(document.uri), MOST_IMPORT_BYTES);
    const tables = await readTables(await services.disk.bytesOf(document.uri), layout, (request) =>
      call((backend) => backend.call('readWorkbook', request)),
    );
    revise({ name: document.name, tables, ...guessesFor(tables[0]) });
  };

  const chooseMeaning = (column, meaning) => {
    const replaced = meaning ? [preview.meanings.indexOf(meaning)] : [];
    revise({
      meanings: layout.changeMeaning(preview.meanings, column, meaning, preview.table.columns),
      decided: [...preview.decided, column, ...replaced],
      ...(meaning === 'client' && { owner: null }),
    });
  };

  const answerTwins = (rows, state) =>
    replaceRows(
      rows.map((row) => ({ ...row, state, notes: row.notes.filter(({ key }) => key !== 'twin') })),
    );

  // Rows change state chunk by chunk, so after a failure this sends only what is left.
  const sendWaiting = async (backend) => {
    const waiting = preview.rows.filter(({ state }) => state === 'new');
    const complete = layout.completerOf?.(waiting.map(({ values }) => values));
    while (waiting.length > 0 && !hasLeft.current) {
      const chunk = waiting.splice(0, layout.chunkSize);
      const rows = chunk.map(({ values }) => complete?.(values) ?? values);
      const { states } = await backend.call('importRows', { kind: layout.name, rows });
      replaceRows(
        chunk.map((row, at) => ({
          ...row,
          state: states[at],
          fault: states[at] === 'wrong' ? { key: 'taken' } : null,
        })),
      );
    }
  };

  // With a byte-order mark, Excel opens it as UTF-8 and saves it so again.
  const shareTemplate = (name, text) =>
    shareMade({ name, mime: 'text/csv' }, (target) =>
      services.disk.writeText(target, `\ufeff${text}`),
    );

  return {
    preview,
    question: preview && layout.questionOf?.(preview.table.columns, preview),
    chooseFile,
    chooseTable: (table) => revise(guessesFor(table)),
    chooseOwner: (owner) => revise({ owner }),
    chooseMeaning,
    answerTwins,
    send: () => call(sendWaiting),
    shareTemplate,
  };
};

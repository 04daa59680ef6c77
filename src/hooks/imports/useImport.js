import { useEffect, useRef, useState } from 'react';
import { useApp } from '#context/AppContext';
import { IMPORT_LAYOUTS } from '#domain/imports/layouts';
import { markRows } from '#domain/imports/preview';
import { MOST_IMPORT_BYTES, decodeTable, readTable } from '#domain/imports/table';
import { checkUploadSize } from '#domain/files/media';
import { useOnlineCall } from '#hooks/account/useAccount';
import { useClients, useSites, useStaff } from '#hooks/directory/useDirectory';
import { useShareMade } from '#hooks/files/useFileBytes';

const useExisting = (kind) => {
  const clients = useClients().records;
  const sites = useSites().records;
  const staff = useStaff().records;
  if (kind === 'staff') return staff;
  const byId = new Map(clients.map((client) => [client.id, client]));
  return [
    ...clients.map((client) => ({ client })),
    ...sites
      .map((site) => ({ client: byId.get(site.client_id), site }))
      .filter(({ client }) => client),
  ];
};

/** An import from choosing its file to its last chunk. `table` is `{ name, rows, ignored }`. */
export const useImport = (kind) => {
  const { lock, services } = useApp();
  const layout = IMPORT_LAYOUTS[kind];
  const existing = useExisting(kind);
  const call = useOnlineCall();
  const shareMade = useShareMade();
  const [table, setTable] = useState(null);
  const hasLeft = useRef(false);
  useEffect(() => () => void (hasLeft.current = true), []);

  const choose = async () => {
    const document = await lock.withoutLocking(services.documents.choose);
    if (!document) return;
    checkUploadSize(await services.disk.sizeOf(document.uri), MOST_IMPORT_BYTES);
    const { rows, ignored } = readTable(
      decodeTable(await services.disk.bytesOf(document.uri)),
      layout,
    );
    setTable({ name: document.name, ignored, rows: markRows(rows, layout, existing) });
  };

  // Rows change state chunk by chunk, so after a failure this sends only what is left.
  const send = async () => {
    const waiting = table.rows.filter(({ state }) => state === 'new');
    while (waiting.length > 0 && !hasLeft.current) {
      const chunk = waiting.splice(0, layout.chunkSize);
      const { states } = await call((backend) =>
        backend.call('importRows', { kind, rows: chunk.map(({ values }) => values) }),
      );
      const sent = new Map(chunk.map((row, index) => [row.line, { ...row, state: states[index] }]));
      setTable((current) => ({
        ...current,
        rows: current.rows.map((row) => sent.get(row.line) ?? row),
      }));
    }
  };

  // With a byte-order mark, Excel opens it as UTF-8 and saves it so again.
  const shareTemplate = (name, text) =>
    shareMade({ name, mime: 'text/csv' }, (target) =>
      services.disk.writeText(target, `\ufeff${text}`),
    );

  return { table, choose, send, shareTemplate };
};

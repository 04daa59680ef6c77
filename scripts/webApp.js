import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname } from 'node:path';
import { ROOT, launchTool } from '../dev/launcher/processes.js';

const TYPES = { '.html': 'text/html', '.js': 'text/javascript; charset=utf-8', '.css': 'text/css' };

const folderFor = ({ ports }) => `${ROOT}/dev/dist/${ports.app}`;

/** A file of the exported app. Any path with no extension is a screen, and gets the page. */
export const readWebFile = async (addresses, url) => {
  const { pathname } = new URL(url, addresses.urlOf('app'));
  const file = extname(pathname) ? pathname : '/index.html';
  return {
    body: await readFile(folderFor(addresses) + file),
    contentType: TYPES[extname(file)] ?? 'application/octet-stream',
  };
};

export const exportWebApp = async (addresses) => {
  const args = ['export', '--platform', 'web', '--output-dir', folderFor(addresses)];
  const { exited } = launchTool('expo', args, {
    cwd: `${ROOT}/dev`,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if ((await exited) !== 0) throw new Error('The web export failed.');
};

/** Serves the minified export of the dev entry. */
export const serveWebApp = (addresses) => {
  const server = createServer((request, response) =>
    readWebFile(addresses, request.url).then(
      ({ body, contentType }) => response.setHeader('Content-Type', contentType).end(body),
      () => response.writeHead(404).end(),
    ),
  );
  return once(server.listen(addresses.ports.app, addresses.host), 'listening');
};

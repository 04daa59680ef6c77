import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer, json, text } from 'node:stream/consumers';
import { printPdf } from './pdfPrinter.js';

/** The memory of the fake media store, push sender and mail catcher, which several processes share. */
export const startStandInServer = async (port, host) => {
  const memory = { media: new Map(), pushes: [], mails: [] };
  const collected = new WeakSet();

  const routes = {
    'PUT media': async (key, request) => {
      const file = { bytes: await buffer(request), type: request.headers['content-type'] };
      if (!memory.media.has(key)) memory.media.set(key, file);
    },
    'GET media': (key) =>
      key ? (memory.media.get(key) ?? { status: 404 }) : [...memory.media.keys()],
    'DELETE media': (key) => void memory.media.delete(key),
    'POST pushes': async (key, request) => void memory.pushes.push(await json(request)),
    'GET pushes': () => memory.pushes,
    'POST inbox': (token) => {
      const fresh = memory.pushes.filter((push) => push.token === token && !collected.has(push));
      fresh.forEach((push) => collected.add(push));
      return fresh;
    },
    'POST pdf': async (key, request) => ({
      type: 'application/pdf',
      bytes: await printPdf(await text(request)),
    }),
    'GET mails': () => memory.mails,
    'DELETE everything': () =>
      void Object.assign(memory, { media: new Map(), pushes: [], mails: [] }),
  };

  const answer = async (request) => {
    const [, name, ...rest] = request.url.split('/');
    if (request.method === 'OPTIONS') return {};
    const result = await (routes[`${request.method} ${name}`] ?? (() => ({ status: 404 })))(
      rest.join('/'),
      request,
    );
    return Array.isArray(result)
      ? { type: 'application/json', bytes: JSON.stringify(result) }
      : { ...result };
  };

  const server = createServer(async (request, response) => {
    const {
      status = 200,
      type = 'application/octet-stream',
      bytes,
    } = await answer(request).catch(() => ({ status: 400 }));
    response.statusCode = status;
    ['Origin', 'Methods', 'Headers'].forEach((name) =>
      response.setHeader(`Access-Control-Allow-${name}`, '*'),
    );
    response.setHeader('Content-Type', type).end(bytes);
  });
  await once(server.listen(port, host), 'listening');
  return memory;
};

import { judgeChange, lookupsToJudge } from '../../domain/changes/judging.js';
import { VERDICT_FIELDS } from '../../domain/changes/outcomes.js';
import { afterWrite, writesOf } from '../../domain/changes/writes.js';
import { idOf, rootOf } from '../../domain/records/paths.js';
import { canRead } from '../../domain/records/registry.js';
import { mapValues, pick } from '../../domain/shared/values.js';
import { failure } from './fakes.js';
import { lookIn } from './job.js';
import { cleaner } from './records.js';

/**
 * A server in memory, for the outbox's timing. The real one is met in test/server. Each part of a
 * request meets `obstacle(name, path, operation)`, which may throw or hang for the whole request.
 */
export const createScriptedServer = () => {
  const records = new Map([[cleaner.path, cleaner]]);
  const server = {
    records,
    arrivals: [],
    requests: [],
    bytes: new Set(),
    userId: cleaner.id,
    obstacle: () => {},
  };

  const write = (path, values) => {
    const before = records.get(path);
    const updated_at = (before?.updated_at ?? 0) + 1;
    records.set(path, { ...before, ...values, id: idOf(path), path, updated_at });
  };

  const receive = async (parts) => {
    for (const part of parts) await server.obstacle(...part);
    const arrivals = parts.map(([name, path]) => `${name} ${path}`);
    server.arrivals.push(...arrivals);
    server.requests.push(arrivals);
  };

  const look = lookIn(records);

  const apply = (change) => {
    const [record, parent] = [change.path, rootOf(change.path)].map(look);
    const context = { record, parent, actor: cleaner, at: change.tapped_at };
    const related = mapValues(lookupsToJudge(change, context), look);
    const plan = judgeChange(change, { ...context, related });
    const writes = writesOf(change.path, plan);
    for (const each of writes) {
      const after = afterWrite(look(each.path), each, context.at);
      if (after !== look(each.path)) write(each.path, after);
    }
    return { verdict: pick(plan, VERDICT_FIELDS), writes };
  };

  const visibleAt = (path) =>
    look(path) && canRead(cleaner, look(rootOf(path))) ? look(path) : null;

  return Object.assign(server, {
    write,
    all: (path) => look({ path }),
    mediaStore: {
      upload: async (uri, key) => {
        await receive([['upload', key]]);
        server.bytes.add(key);
      },
    },
    backend: {
      auth: {
        ready: async () => {},
        checkSession: async () => {},
        userId: () => server.userId,
        refresh: () => receive([['refresh']]),
      },
      call: async (name, { changes }) => {
        await server.obstacle('call');
        await receive(changes.map((change) => ['change', change.path, change]));
        const results = changes.map(apply);
        const written = results.flatMap(({ writes }) => writes);
        return {
          verdicts: results.map(({ verdict }) => verdict),
          records: Object.fromEntries(written.map(({ path }) => [path, visibleAt(path)])),
        };
      },
      writer: {
        read: async (path) => {
          await server.obstacle('read', path);
          return look(path);
        },
        commit: async (writes) => {
          await receive(writes.map(({ path, creates }) => [creates ? 'set' : 'update', path]));
          if (writes.some(({ path, creates }) => creates && records.has(path))) {
            throw failure('permission-denied');
          }
          writes.forEach(({ path, patch }) => write(path, patch));
        },
      },
    },
  });
};

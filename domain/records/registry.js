import { clients, sites } from '../kinds/clients.js';
import { comments } from '../kinds/comments.js';
import { files } from '../kinds/files.js';
import { notifications } from '../kinds/notifications.js';
import { photos } from '../kinds/photos.js';
import { profiles } from '../kinds/profiles.js';
import { bids, rfps } from '../kinds/rfps.js';
import { series } from '../kinds/series.js';
import { tasks } from '../kinds/tasks.js';
import { tickets } from '../kinds/tickets.js';
import { workOrders } from '../kinds/workOrders.js';
import { ID_PATTERN, kindNameOf, rootOf } from './paths.js';

const KINDS = new Map(
  Object.entries({
    tickets,
    workOrders,
    series,
    comments,
    photos,
    tasks,
    clients,
    sites,
    rfps,
    bids,
    files,
    profiles,
    notifications,
  }),
);

export const kindOf = (path) => KINDS.get(kindNameOf(path));

export const isRecordPath = (path) => {
  const [top, topId = '', child, childId = '', ...rest] = path.split('/');
  if (!KINDS.has(top) || KINDS.get(top).parents || !ID_PATTERN.test(topId)) return false;
  if (child === undefined) return true;
  return (
    rest.length === 0 && !!KINDS.get(child)?.parents?.includes(top) && ID_PATTERN.test(childId)
  );
};

/** Whoever may read a top-level record may read what lies under it. */
export const canRead = (person, root) => kindOf(rootOf(root.path)).canRead(person, root);

/** The stored fields of a new record, from what its creator entered. Throws if that is invalid. */
export const newRecordFields = (path, input, actor) => {
  const { schema, initial, owner } = kindOf(path);
  const values = schema.validateSync(input, { stripUnknown: true });
  return { ...values, ...initial?.(values, { path, actor }), ...(owner && { [owner]: actor.id }) };
};

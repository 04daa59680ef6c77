import { actionOf, lookupsOf, planChange } from '#domain/changes/judging';
import { afterWrite, creating, isFoundBy, updating, writesOf } from '#domain/changes/writes';
import { collectionOf } from '#domain/records/paths';
import { mapValues, unique } from '#domain/shared/values';

/** An operation, and a step of type "write" for each other record that it is foreseen to write. */
export const stepsOf = (operation) => {
  const { id, order, tapped_at, media, mediaPath, foreseen } = operation;
  const origin = { type: 'write', id, order, tapped_at, media, mediaPath };
  return [operation, ...(foreseen?.writes ?? []).map((write) => ({ ...write, ...origin }))];
};

export const isCreation = (step) => step.type === 'create' || step.creates === true;

export const mediaPathOf = ({ mediaPath, path }) => mediaPath ?? path;

/** Whether a step brings the bytes of the record that it writes. */
export const bringsBytes = (step) => Boolean(step.media) && mediaPathOf(step) === step.path;

const nothingFor = (lookup) => (typeof lookup === 'string' ? null : []);

const planOn = (record, change, actor) => {
  const unread = mapValues(lookupsOf(change, { record, actor }), nothingFor);
  const related = { ...unread, ...change.foreseen?.related };
  return planChange(change, { record, related, actor, at: change.tapped_at });
};

const WRITES = {
  create: ({ path, values }) => creating(path, values),
  update: ({ path, values }) => updating(path, values),
  upload: ({ path }) => ({ path }),
  change: (change, record, actor) => writesOf(change.path, planOn(record, change, actor))[0],
  write: (step) => step,
};

/** Runs `work(step, record, actor)` again only when a step meets another version of its record. */
const oncePerVersion = (work) => {
  const latest = new WeakMap();
  return (step, record, actor) => {
    if (!latest.has(step) || latest.get(step).record !== record)
      latest.set(step, { record, result: work(step, record, actor) });
    return latest.get(step).result;
  };
};

const afterStep = oncePerVersion((step, record, actor) =>
  afterWrite(record, WRITES[step.type](step, record, actor), step.tapped_at),
);

const recordFromBasis = oncePerVersion((step) =>
  afterWrite(null, creating(step.path, step.basis), step.tapped_at),
);

const basisOf = (steps) => {
  const step = steps.find(({ basis }) => basis);
  return step ? recordFromBasis(step) : null;
};

/** A record as it will be once its pending steps are sent. The same inputs give the very same one. */
export const overlay = (record, steps, actor) =>
  steps.reduce((current, step) => afterStep(step, current, actor), record ?? basisOf(steps));

/** The activity entries that a record's pending steps will make. */
export const pendingActivity = (confirmed, steps, actor) => {
  let record = confirmed;
  return steps.flatMap((step) => {
    const { activity } = WRITES[step.type](step, record, actor);
    record = overlay(record, [step], actor);
    return activity
      ? { ...activity, id: step.id, actor_id: actor.id, at: step.tapped_at, isUnsent: true }
      : [];
  });
};

/**
 * Adds `foreseen` to each of some new operations whose action reads other records, and so may write
 * them. Each is planned on what the phone shows, with those before it laid over that.
 */
export const foresee = (operations, { copy, ledger, actor }) => {
  const steps = [];
  const shownAt = (path) => {
    const pending = [...ledger.at(path), ...steps.filter((step) => step.path === path)];
    return overlay(copy.find(path), pending, actor);
  };
  const look = (lookup) => {
    if (typeof lookup === 'string') return shownAt(lookup);
    const paths = [...copy.known(lookup.path).values(), ...steps].map(({ path }) => path);
    return unique([...paths, ...ledger.pendingIn(lookup.path).keys()])
      .filter((path) => collectionOf(path) === lookup.path)
      .map(shownAt)
      .filter((record) => isFoundBy(lookup, record));
  };
  const withForesight = (change) => {
    const record = shownAt(change.path);
    const related = mapValues(lookupsOf(change, { record, actor }), look);
    const { writes = [] } = planOn(record, { ...change, foreseen: { related } }, actor);
    return { ...change, foreseen: { related, writes } };
  };

  return operations.map((operation) => {
    const whole = actionOf(operation)?.reads ? withForesight(operation) : operation;
    steps.push(...stepsOf(whole));
    return whole;
  });
};

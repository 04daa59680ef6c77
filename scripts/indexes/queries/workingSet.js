import { workingSetOf } from '#repositories/workingSet';
import { changesOf } from '#sync/reads/changes';

export const app = (user) => {
  const { planAt, threadsOf } = workingSetOf(user);
  return [
    ...Object.values(planAt(Date.now())).flat(),
    ...threadsOf({ path: 'tickets/own', created_by: user.id }),
    changesOf(user, 'hints'),
  ];
};

export const expiring = { hints: 'expires_at' };

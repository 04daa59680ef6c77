import { workingSetOf } from '#repositories/workingSet';

export const app = (user) => {
  const { planAt, threadsOf } = workingSetOf(user);
  return [...Object.values(planAt(Date.now())).flat(), ...threadsOf({ path: 'tickets/own' })];
};

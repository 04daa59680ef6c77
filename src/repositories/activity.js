export const activityOn = (path) => ({
  path: `${path}/activity`,
  orderBy: ['created_at', 'asc'],
});

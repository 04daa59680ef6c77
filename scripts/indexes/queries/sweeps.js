export const server = ['deliveries', 'reminders', 'series'].map((path) => ({
  path,
  group: true,
  where: [['next_at', '<=', 0]],
}));

export const expiring = { receipts: 'expires_at' };

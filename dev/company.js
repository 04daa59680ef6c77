export const DEMO_COMPANY = {
  name: 'Lakeshore Building Services',
  zone: 'America/Chicago',
  currency: 'USD',
};

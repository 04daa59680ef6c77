import production from '../app.config.js';
import { pick } from '../domain/shared/values.js';

const SHARED = [
  'name',
  'slug',
  'scheme',
  'version',
  'orientation',
  'userInterfaceStyle',
  'experiments',
];

export default () => ({
  ...pick(production(), SHARED),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
});

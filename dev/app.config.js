import production from '../app.config.js';

export default () => {
  const { name, slug, scheme, version, orientation, userInterfaceStyle } = production();
  return {
    ...{ name, slug, scheme, version, orientation, userInterfaceStyle },
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/icon.png' },
  };
};

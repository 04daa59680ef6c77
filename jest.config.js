const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@sentry',
  '@?firebase',
  '@fortawesome/react-native-fontawesome',
  'color',
  'p-limit',
  'yocto-queue',
  'standard-navigation',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.jsx'],
  setupFiles: [
    '<rootDir>/test/native/likeHermes.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/setup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
});

export default { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };

import plugins from 'expo/config-plugins.js';

const key = 'AsyncStorage_db_size_in_MB';

/** Headroom for a long outbox. The app still fits Android's usual 6 MB. */
export const withLargerStorage = (config) =>
  plugins.withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '128' }] };
  });

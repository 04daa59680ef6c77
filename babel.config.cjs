module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's own plugin leaves out the components that the app does not use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};

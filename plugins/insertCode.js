import plugins from 'expo/config-plugins.js';

/** A mod that puts `code` above the line that matches `above`, once. It throws if none does. */
export const insertCode =
  ({ tag, code, above }) =>
  (config) => {
    const { contents } = plugins.CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: code,
      tag,
      anchor: above,
      offset: 0,
      comment: '//',
    });
    return { ...config, modResults: { ...config.modResults, contents } };
  };

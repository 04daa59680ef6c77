export const stylesFor = () => ({
  choice: { maxWidth: '45%' },
  meaning: { flexShrink: 1, textAlign: 'right' },
});

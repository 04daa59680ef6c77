export const stylesFor = ({ space }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  shortList: { marginBottom: space.md },
  // A fixed height, so that the sheet does not jump while a search narrows it.
  longList: { height: 440, flexShrink: 1 },
});

export const stylesFor = ({ space }) => ({
  headings: { paddingHorizontal: space.lg + 1 },
  site: { flex: 5 },
  pattern: { flex: 4 },
  crew: { flex: 3 },
  next: { width: 104, alignItems: 'flex-start' },
});

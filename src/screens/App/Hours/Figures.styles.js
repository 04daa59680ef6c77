export const stylesFor = ({ space }) => ({
  number: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  column: { width: 84, textAlign: 'right' },
  headings: { paddingHorizontal: space.lg + 1, alignItems: 'flex-end' },
});

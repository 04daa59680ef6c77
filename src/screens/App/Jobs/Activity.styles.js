export const stylesFor = ({ colors, radius, space }) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  entry: { paddingBottom: space.lg },
});

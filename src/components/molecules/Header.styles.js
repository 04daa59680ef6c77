export const stylesFor = ({ colors, space }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 60, paddingHorizontal: space.xs, paddingVertical: 6 },
  indented: { paddingLeft: space.lg },
  below: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

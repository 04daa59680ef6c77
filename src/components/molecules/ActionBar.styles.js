export const stylesFor = ({ colors, space }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

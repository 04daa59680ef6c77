export const stylesFor = ({ colors, radius, space }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: space.xs },
});

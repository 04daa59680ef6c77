export const stylesFor = ({ colors, radius, space }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.lg + space.xs,
    paddingBottom: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});

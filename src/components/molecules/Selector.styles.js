export const stylesFor = ({ colors, radius, space, touch }) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  // Two share a line evenly, unless their words need a line each.
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});

export const stylesFor = ({ colors, radius, space, touch }) => ({
  target: { minHeight: touch, minWidth: touch, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

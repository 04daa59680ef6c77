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
  // Its gap lies inside its target, so that seven fit across a phone.
  narrow: { paddingHorizontal: space.xs, marginRight: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

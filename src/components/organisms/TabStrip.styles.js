export const stylesFor = ({ colors, space, touch }) => ({
  strip: { backgroundColor: colors.header },
  tab: {
    flexGrow: 1,
    minWidth: touch,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: 6,
    borderBottomWidth: 3,
    borderColor: colors.header,
  },
  underlined: { borderColor: colors.gold },
  badge: { position: 'absolute', top: -space.sm, left: 18, width: touch, alignItems: 'flex-start' },
});

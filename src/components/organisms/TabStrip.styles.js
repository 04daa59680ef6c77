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
  // It grows leftwards, so that "99+" on the last tab stays on the screen.
  badge: { position: 'absolute', top: -10, right: -14, width: touch, alignItems: 'flex-end' },
});

export const stylesFor = ({ colors, radius, space, touch }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.headerWell },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.gold },
});

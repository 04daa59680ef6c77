export const stylesFor = ({ colors, radius, space, touch }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.headerWell },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.gold },
});

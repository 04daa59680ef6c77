export const stylesFor = ({ colors, column, radius, space, touch }) => ({
  bar: { ...column, borderRadius: radius.pill, backgroundColor: colors.headerWell },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: touch,
  },
});

export const stylesFor = ({ colors, radius, space }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingLeft: space.sm + 2,
    paddingRight: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});

export const stylesFor = ({ colors, radius, space }) => ({
  stage: {
    flexBasis: '30%',
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingLeft: space.sm + 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});

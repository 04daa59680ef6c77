export const stylesFor = ({ colors, radius, touch }) => ({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 14,
    height: touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.gold,
    opacity: 0.7,
  },
});

export const stylesFor = ({ colors, space }) => ({
  stage: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.viewer,
    overflow: 'hidden',
  },
  failure: { alignItems: 'center' },
  picture: { pointerEvents: 'none' },
});

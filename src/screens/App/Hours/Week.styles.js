export const stylesFor = ({ colors, space, tones }) => ({
  section: { paddingTop: space.sm },
  day: { alignItems: 'center' },
  track: {
    width: space.xl,
    height: 64,
    justifyContent: 'flex-end',
    borderRadius: space.xs,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  regular: { backgroundColor: tones.blue.solid },
  overtime: { backgroundColor: tones.amber.solid },
});

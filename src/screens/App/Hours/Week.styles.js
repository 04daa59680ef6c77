export const stylesFor = ({ colors, space, tones }) => ({
  section: { paddingTop: space.sm },
  // Level with its heading, and above the lengths that it sums.
  dayTotal: { paddingTop: space.xs, paddingRight: space.lg + 1 },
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

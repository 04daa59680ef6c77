export const stylesFor = ({ space, touch }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  check: {
    width: touch + space.sm,
    minHeight: touch + space.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, minHeight: touch, justifyContent: 'center', paddingVertical: space.md },
  // Always there, so that the title does not wrap afresh when the mark comes and goes.
  mark: { width: 18, height: 18, overflow: 'hidden' },
  facts: { rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
});

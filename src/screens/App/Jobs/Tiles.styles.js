export const stylesFor = ({ colors, radius, space, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  // In a card on a narrow phone, a third would cut off the word on a photo.
  cell: { minWidth: 96, padding: space.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.grey.tint,
    overflow: 'hidden',
  },
  adder: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  state: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    gap: space.xs,
    alignItems: 'flex-start',
  },
});

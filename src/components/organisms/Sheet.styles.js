export const stylesFor = ({ colors, space }) => ({
  cover: { position: 'absolute', inset: 0 },
  anchor: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
  },
  dialog: { flexShrink: 1 },
  heading: {
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  title: { paddingVertical: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});

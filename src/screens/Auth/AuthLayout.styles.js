export const stylesFor = ({ colors, column, space }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: {
    ...column,
    maxWidth: 460,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
  },
  brand: { alignItems: 'center' },
  card: {
    padding: space.xl,
    borderRadius: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

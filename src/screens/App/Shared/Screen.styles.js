export const stylesFor = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  withFooter: { backgroundColor: colors.card },
  safe: { flex: 1 },
});

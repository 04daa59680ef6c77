export const stylesFor = ({ space }) => ({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  wrapped: { rowGap: 0 },
});

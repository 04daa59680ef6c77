export const stylesFor = ({ space }) => ({
  // The last row scrolls clear of the + button.
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 88 },
  row: { paddingBottom: space.sm },
  heading: { paddingBottom: space.sm, paddingTop: space.xs },
});

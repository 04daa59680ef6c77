export const stylesFor = ({ space }) => ({
  flags: { paddingHorizontal: space.md, paddingBottom: space.md },
});

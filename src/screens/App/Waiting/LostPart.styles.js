export const stylesFor = ({ colors, radius, space }) => ({
  input: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
});

export const stylesFor = ({ space }) => ({
  below: { marginTop: space.xs },
});

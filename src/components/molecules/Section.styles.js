export const stylesFor = ({ space }) => ({
  heading: {
    justifyContent: 'space-between',
    paddingLeft: space.xs,
    paddingTop: space.xs,
    zIndex: 1,
  },
  // A full-size target that does not make its heading taller than the others.
  action: { marginVertical: -14 },
});

export const HEIGHT = 150;

export const stylesFor = () => ({
  frame: { height: HEIGHT },
  // Its margins centre it on the point where it is put.
  label: { position: 'absolute', width: 56, marginLeft: -28, marginTop: -8 },
});

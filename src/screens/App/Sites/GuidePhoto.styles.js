export const stylesFor = ({ tones }) => ({
  picture: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.grey.tint,
  },
});

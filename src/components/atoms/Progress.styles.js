export const stylesFor = ({ radius, tones }) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: tones.grey.tint,
  },
  begun: { position: 'absolute', backgroundColor: tones.blue.solid },
  fill: { height: '100%', borderRadius: radius.pill },
});

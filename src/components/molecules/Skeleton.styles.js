export const stylesFor = ({ radius, space, tones }) => ({
  line: {
    height: 14,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.grey.tint,
  },
});

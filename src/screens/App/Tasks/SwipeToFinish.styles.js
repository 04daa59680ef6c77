export const stylesFor = ({ radius, space, tones }) => ({
  underlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: tones.green.tint,
  },
});

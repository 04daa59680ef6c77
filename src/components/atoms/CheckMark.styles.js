export const stylesFor = ({ colors, radius, tones }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: tones.green.solid, borderColor: tones.green.solid },
});

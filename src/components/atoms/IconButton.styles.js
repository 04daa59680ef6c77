export const stylesFor = ({ colors, lift, tones, radius, space, touch }) => {
  const large = { width: touch + space.sm, height: touch + space.sm };
  return {
    button: {
      width: touch,
      height: touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    filled: { backgroundColor: colors.primary },
    tinted: { backgroundColor: tones.blue.tint, borderRadius: radius.pill },
    outline: { ...large, borderWidth: 1, borderColor: colors.outline },
    floating: {
      ...large,
      position: 'absolute',
      right: space.lg,
      bottom: space.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.gold,
      boxShadow: lift,
    },
    disabled: { opacity: 0.45 },
    badge: { position: 'absolute', top: 2, right: 0 },
  };
};

export const stylesFor = ({ colors, lift, radius, space, touch }) => ({
  frame: { paddingHorizontal: space.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: lift,
  },
  words: { paddingVertical: space.md },
  action: { minHeight: touch, minWidth: touch, alignItems: 'flex-end', justifyContent: 'center' },
});

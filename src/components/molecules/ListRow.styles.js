export const stylesFor = ({ space, touch }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  icon: { width: space.xl, alignItems: 'center' },
  aside: { paddingRight: space.md },
});

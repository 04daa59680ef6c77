export const stylesFor = ({ space, touch }) => ({
  banner: { minHeight: touch, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

export const stylesFor = ({ column, space, touch }) => ({
  banner: { ...column, minHeight: touch, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

export const styles = ({ radius, space, type }) => ({
  pill: { borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: space.xs },
  label: { ...type.caption, fontWeight: '600' },
});

export const styles = ({ radius, space }) => ({
  callout: { padding: space.md, borderRadius: radius.card },
  icon: { paddingTop: 3 },
});

export const stylesFor = ({ radius, space }) => ({
  callout: { padding: space.md, borderRadius: radius.card },
  icon: { paddingTop: 3 },
});

export const stylesFor = ({ radius, space }) => ({
  callout: { padding: space.md, borderRadius: radius.card },
  // The buttons fill a line of their own on a phone, and sit beside the message on a tablet.
  message: { flexGrow: 100, flexShrink: 1, flexBasis: 340 },
  buttons: { flexGrow: 1, flexShrink: 1 },
  icon: { paddingTop: 3 },
});

export const styles = ({ type, touch, space }) => ({
  input: { fontSize: type.body.fontSize },
  singleLine: { height: touch },
  besideButton: { paddingRight: space.xxl },
  button: { position: 'absolute', right: 0 },
  lines: { maxHeight: 220, paddingTop: space.md, paddingBottom: space.md },
});

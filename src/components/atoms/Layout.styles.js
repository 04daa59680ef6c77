export const styles = ({ space }) => ({
  grow: { flex: 1 },
  padded: { padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

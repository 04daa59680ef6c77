import { mapValues } from '#domain/shared/values';

export const stylesFor = ({ column, space }) => ({
  ...mapValues(space, (gap) => ({ gap })),
  column: { ...column },
  grow: { flex: 1 },
  padded: { padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

import { mapValues } from '#domain/shared/values';

export const stylesFor = ({ space }) => ({
  ...mapValues(space, (gap) => ({ gap })),
  grow: { flex: 1 },
  padded: { padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

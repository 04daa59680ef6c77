export const stylesFor = ({ colors, radius, space, touch }) => ({
  date: {
    minWidth: touch,
    minHeight: touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  today: { backgroundColor: colors.primary },
  job: { paddingLeft: space.md, paddingRight: space.sm, paddingVertical: space.sm },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch },
  building: { flex: 2 },
  times: { width: 150 },
  details: { flex: 3 },
  free: {
    minHeight: touch,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});

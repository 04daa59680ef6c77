export const stylesFor = ({ colors, radius, space, touch, type }) => ({
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingHorizontal: space.md,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prefix: { alignSelf: 'center', paddingLeft: space.md },
  afterPrefix: { paddingLeft: space.xs },
  lines: { maxHeight: 220, paddingTop: 14, paddingBottom: space.xs, textAlignVertical: 'top' },
});

import { PAD } from '#domain/signatures/signature';

export const stylesFor = ({ colors, radius }) => ({
  drawing: { width: '100%', aspectRatio: PAD.width / PAD.height, pointerEvents: 'box-only' },
  pad: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});

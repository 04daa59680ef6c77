import { mapValues } from '#domain/shared/values';

export const stylesFor = ({ type, colors, tones }) => ({
  ...mapValues(type, (font) => ({ ...font, flexShrink: 1 })),
  ...mapValues(colors, (color) => ({ color })),
  ...mapValues(tones, ({ text }) => ({ color: text })),
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

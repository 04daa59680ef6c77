import { encode } from 'uqr';

// Cameras need dark on light, whatever the theme.
export const QR_COLORS = { ink: 'black', paper: 'white' };

/** A text's QR code as an SVG path, in a square of `size` that includes its quiet margin. */
export const qrOf = (text) => {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const runsIn = (row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
    );
  return { size, path: data.flatMap(runsIn).join('') };
};

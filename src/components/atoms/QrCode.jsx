import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { QR_COLORS, qrOf } from '#utils/qr';

export const QrCode = ({ text, label, width }) => {
  const { size, path } = qrOf(text);
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={QR_COLORS.paper} />
        <Path d={path} fill={QR_COLORS.ink} />
      </Svg>
    </View>
  );
};

import { Path, Svg } from 'react-native-svg';
import { LOGO_PATHS } from '#themes/logo';
import { useStyles } from '#themes/useStyles';

export const Logo = ({ size }) => {
  const { colors } = useStyles().theme;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO_PATHS.sun} fill={colors.gold} />
      <Path d={LOGO_PATHS.glint + LOGO_PATHS.floor} fill={colors.onHeader} />
    </Svg>
  );
};

import { Path, Svg } from 'react-native-svg';
import { ICONS } from '#themes/icons';
import { useStyles } from '#themes/useStyles';

const RIGID = { flexShrink: 0 };

export const Icon = ({ name, size = 18, color }) => {
  const { theme } = useStyles();
  const [width, height, , , outline] = ICONS[name].icon;
  // FontAwesome's outlines may reach 32 units past their box.
  const viewBox = `-32 -32 ${width + 64} ${height + 64}`;
  const side = Math.round(size * 1.125);
  return (
    <Svg aria-hidden width={side} height={side} viewBox={viewBox} style={RIGID}>
      <Path d={outline} fill={color ?? theme.colors.quiet} />
    </Svg>
  );
};

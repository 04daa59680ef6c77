import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { styles } from './CheckMark.styles.js';
import { Icon } from './Icon.jsx';

// The tick is always there, so that showing it needs no new layout.
export const CheckMark = ({ checked, round }) => {
  const { s, theme } = useStyles(styles);
  return (
    <View style={[s.box, round && s.round, checked && s.checked]}>
      <Icon name="check" size={14} color={checked ? theme.colors.card : 'transparent'} />
    </View>
  );
};

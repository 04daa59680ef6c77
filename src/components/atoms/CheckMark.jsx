import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './CheckMark.styles.js';
import { Icon } from './Icon.jsx';

// The tick is always there, so that showing it needs no new layout.
export const CheckMark = ({ checked, round }) => {
  const { styles, theme } = useStyles(stylesFor);
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      <Icon name="check" size={14} color={checked ? theme.colors.card : 'transparent'} />
    </View>
  );
};

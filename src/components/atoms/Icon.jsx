import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { ICONS } from '#themes/icons';

export const Icon = ({ name, size = 18, color }) => {
  const { theme } = useStyles();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={ICONS[name]} size={size} color={color ?? theme.colors.quiet} />
    </View>
  );
};

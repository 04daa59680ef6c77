import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { ListRow } from './ListRow.jsx';
import { stylesFor } from './SwitchRow.styles.js';

/** The whole row is the switch, so that it can be hit in gloves. */
export const SwitchRow = ({ value, onChange, ...row }) => {
  const { styles } = useStyles(stylesFor);
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
};

import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { ListRow } from './ListRow.jsx';
import { styles } from './SwitchRow.styles.js';

/** The whole row is the switch, so that it can be hit in gloves. */
export const SwitchRow = ({ value, onChange, ...row }) => {
  const { s } = useStyles(styles);
  const track = (
    <View style={[s.track, value && s.trackOn]}>
      <View style={s.thumb} />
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

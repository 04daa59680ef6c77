import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Progress.styles.js';

/** `begun` is a further fraction that is under way. */
export const Progress = ({ fraction, begun = 0, label, tone = 'blue' }) => {
  const { styles, theme } = useStyles(stylesFor);
  const percent = Math.round(Math.min(fraction || 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {begun > 0 && (
        <View
          style={[styles.fill, styles.begun, { width: `${percent + Math.floor(begun * 100)}%` }]}
        />
      )}
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.tones[tone].solid }]}
      />
    </View>
  );
};

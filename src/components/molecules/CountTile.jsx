import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './CountTile.styles.js';

/** A number that opens its list. It takes its `state`'s colour only when there is something in it. */
export const CountTile = ({ count, label, group, state, onPress }) => {
  const { styles, theme } = useStyles(stylesFor);
  const tone = count > 0 ? toneOf(state) : null;
  const shown = count ?? '–';
  return (
    <Touchable
      label={`${group}, ${label}: ${shown}`}
      onPress={onPress}
      style={[styles.tile, tone && { backgroundColor: theme.tones[tone].tint }]}
    >
      <Text variant="title" color={tone ?? 'quiet'}>
        {shown}
      </Text>
      <Text variant="caption" color={tone ?? 'quiet'}>
        {label}
      </Text>
    </Touchable>
  );
};

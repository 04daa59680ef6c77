import { View } from 'react-native';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Card.styles.js';
import { Touchable } from './Touchable.jsx';

/** `stripe` is the state whose colour runs down its left edge. */
export const Card = ({ stripe, padded, style, children, ...props }) => {
  const { styles, theme } = useStyles(stylesFor);
  return (
    <Touchable style={[styles.card, padded && styles.padded, style]} {...props}>
      {children}
      {stripe && (
        <View style={[styles.stripe, { backgroundColor: theme.tones[toneOf(stripe)].solid }]} />
      )}
    </Touchable>
  );
};

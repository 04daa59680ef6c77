import { View } from 'react-native';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { styles } from './Card.styles.js';
import { Touchable } from './Touchable.jsx';

/** `stripe` is the state whose colour runs down its left edge. */
export const Card = ({ stripe, padded, style, children, ...props }) => {
  const { s, theme } = useStyles(styles);
  return (
    <Touchable style={[s.card, padded && s.padded, style]} {...props}>
      {children}
      {stripe && (
        <View style={[s.stripe, { backgroundColor: theme.tones[toneOf(stripe)].solid }]} />
      )}
    </Touchable>
  );
};

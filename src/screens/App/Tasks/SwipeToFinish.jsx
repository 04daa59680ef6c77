import { useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '#components/atoms/Icon';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './SwipeToFinish.styles.js';

const SLOP = [-12, 12];
const FAR_ENOUGH = 90;

/** Draws `children(isSwiping)`: a pointer that swipes a row would also press it as it lifts. */
export const SwipeToFinish = ({ onSwiped, children }) => {
  const { styles, theme } = useStyles(stylesFor);
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(SLOP)
    .failOffsetY(SLOP)
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => offset.setValue(translationX))
    .onEnd(({ translationX }, wasLifted) => {
      if (wasLifted && Math.abs(translationX) > FAR_ENOUGH) onSwiped();
      Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: false }).start(() =>
        setSwiping(false),
      );
    });

  const mark = <Icon name="check" size={22} color={theme.tones.green.text} />;
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={styles.underlay}>
            {mark}
            {mark}
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

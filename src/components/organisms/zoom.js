import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const LARGEST = 5;
const DOUBLE_TAP = 2.5;
const SWIPE = 60;

const within = (limit, value) => Math.max(-limit, Math.min(limit, value));

/** The gestures and transform that zoom and pan a picture without letting it leave its stage. */
export const createZoom = () => {
  const [scale, x, y] = [1, 0, 0].map((value) => new Animated.Value(value));
  let stage = { width: 0, height: 0 };
  let view = { scale: 1, x: 0, y: 0 };

  const move = (change) => {
    const next = { ...view, ...change };
    const size = Math.max(1, Math.min(LARGEST, next.scale));
    const slack = (size - 1) / 2;
    view = {
      scale: size,
      x: within(slack * stage.width, next.x),
      y: within(slack * stage.height, next.y),
    };
    scale.setValue(view.scale);
    x.setValue(view.x);
    y.setValue(view.y);
  };

  return {
    transform: [{ translateX: x }, { translateY: y }, { scale }],
    measure: ({ nativeEvent }) => (stage = nativeEvent.layout),
    gestureFor: (onSwipe) =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => move({ scale: view.scale * scaleChange })),
        Gesture.Tap()
          .runOnJS(true)
          .numberOfTaps(2)
          .maxDistance(20)
          .onEnd(() => move({ scale: view.scale > 1 ? 1 : DOUBLE_TAP })),
        Gesture.Pan()
          .runOnJS(true)
          .onChange(({ changeX, changeY }) => move({ x: view.x + changeX, y: view.y + changeY }))
          .onEnd(({ translationX }) => {
            if (view.scale === 1 && Math.abs(translationX) > SWIPE)
              onSwipe?.(-Math.sign(translationX));
          }),
      ),
  };
};

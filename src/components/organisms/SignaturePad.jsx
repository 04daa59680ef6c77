import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { useStore } from '#context/AppContext';
import { PAD, withPoint } from '#domain/signatures/signature';
import { useStyles } from '#themes/useStyles';
import { createStore } from '#utils/observable';
import { stylesFor } from './SignaturePad.styles.js';

const BASELINE = { x1: 40, x2: PAD.width - 40, y1: PAD.height - 60, y2: PAD.height - 60 };

export const SignatureDrawing = ({ drawing, label }) => {
  const { styles, theme } = useStyles(stylesFor);
  return (
    <View accessible role="img" aria-label={label} style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
        <Line {...BASELINE} stroke={theme.colors.outline} strokeWidth={1.5} strokeDasharray="6 8" />
        {drawing !== '' && (
          <Path
            d={drawing}
            fill="none"
            stroke={theme.colors.primary}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
};

/** Takes a drawing from a finger. `onChange` hears of each stroke as the finger lifts. */
export const SignaturePad = ({ drawing, label, invalid, onChange }) => {
  const { styles } = useStyles(stylesFor);
  const [width, setWidth] = useState(PAD.width);
  // A store, because several points can come between two renders.
  const [pen] = useState(() => createStore({ ink: null }));
  const { ink } = useStore(pen);

  const draw = ({ x, y }) => {
    const [wet, scale] = [pen.get().ink, PAD.width / width];
    const point = { x: x * scale, y: y * scale };
    pen.set({ ink: withPoint(wet ?? drawing, point, { begins: wet === null }) });
  };
  // It takes the touch at once, or the page would scroll under a downward stroke.
  const stroke = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(draw)
    .onUpdate(draw)
    .onFinalize(() => {
      if (pen.get().ink !== null) onChange(pen.get().ink);
      pen.set({ ink: null });
    });

  return (
    <GestureDetector gesture={stroke}>
      <View
        collapsable={false}
        style={[styles.pad, invalid && styles.invalid]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <SignatureDrawing drawing={ink ?? drawing} label={label} />
      </View>
    </GestureDetector>
  );
};

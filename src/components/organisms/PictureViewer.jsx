import { Image } from 'expo-image';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './PictureViewer.styles.js';
import { createZoom } from './zoom.js';

/** Pinch or double-tap to zoom. Unzoomed, a swipe calls `onSwipe` with 1 or -1. */
export const PictureViewer = ({ source, label, placeholder, onSwipe }) => {
  const { styles } = useStyles(stylesFor);
  const [zoom] = useState(createZoom);
  return (
    <GestureDetector gesture={zoom.gestureFor(onSwipe)}>
      <View collapsable={false} style={styles.stage} onLayout={zoom.measure}>
        {source ? (
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.picture, { transform: zoom.transform }]}
          >
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        ) : (
          <Text centered color="onHeaderQuiet">
            {placeholder}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
};

import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '#components/atoms/Button';
import { Icon } from '#components/atoms/Icon';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './PictureViewer.styles.js';
import { createZoom } from './zoom.js';

const Failure = ({ onRetry }) => {
  const { t } = useTranslation();
  const { styles, theme } = useStyles(stylesFor);
  return (
    <Stack gap="lg" style={styles.failure}>
      <Icon name="warning" size={32} color={theme.colors.gold} />
      <Stack gap="xs" role="alert">
        <Text centered variant="heading" color="onHeader">
          {t('pictureFailed.title')}
        </Text>
        <Text centered color="onHeaderQuiet">
          {t('pictureFailed.body')}
        </Text>
      </Stack>
      <Button kind="gold" icon="retry" label={t('retry')} onPress={onRetry} />
    </Stack>
  );
};

/** Pinch or double-tap to zoom. Unzoomed, a swipe calls `onSwipe` with 1 or -1. */
export const PictureViewer = ({ source, label, placeholder, onSwipe }) => {
  const { styles } = useStyles(stylesFor);
  const [zoom] = useState(createZoom);
  const [failedUri, setFailedUri] = useState(null);
  const hasFailed = source?.uri === failedUri;
  return (
    <GestureDetector gesture={zoom.gestureFor(onSwipe)}>
      <View collapsable={false} style={styles.stage} onLayout={zoom.measure}>
        {hasFailed && <Failure onRetry={() => setFailedUri(null)} />}
        {source && !hasFailed && (
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.picture, { transform: zoom.transform }]}
          >
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              onError={() => setFailedUri(source.uri)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
        {!source && (
          <Text centered color="onHeaderQuiet">
            {placeholder}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
};

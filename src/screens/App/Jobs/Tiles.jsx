import { Image } from 'expo-image';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#components/atoms/Icon';
import { Spinner } from '#components/atoms/Spinner';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useBusy } from '#hooks/app/useFeedback';
import { useHasRoomForTable } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Tiles.styles.js';

export const PictureTile = ({ source, label, onPress, onError, children }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Icon name="photo" size={26} />
      {source && (
        <Image
          source={source}
          accessibilityLabel={label}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children && <View style={styles.state}>{children}</View>}
    </Touchable>
  );
};

export const useTilesInRow = () => (useHasRoomForTable() ? 5 : 3);

/** Rows of tiles. With `onAdd(source)`, they end with one for the camera and one for the library. */
export const TileGrid = ({ group, onAdd, isLoading, children }) => {
  const { t } = useTranslation('thread');
  const { styles, theme } = useStyles(stylesFor);
  const [run, isBusy] = useBusy();
  const width = `${(100 / useTilesInRow()).toFixed(2)}%`;

  const adders = (onAdd ? ['camera', 'library'] : []).map((source) => (
    <Touchable
      key={source}
      label={`${t(`add.${source}`)}, ${group}`}
      disabled={isBusy}
      onPress={() => run(() => onAdd(source))}
      style={[styles.tile, styles.adder]}
    >
      {isBusy ? <Spinner /> : <Icon name={source} size={22} color={theme.colors.primary} />}
      <Text strong centered variant="caption" color="primary">
        {t(`add.${source}`)}
      </Text>
    </Touchable>
  ));

  // Last, so that the camera stays where it is if no photo comes.
  const awaited = isLoading && (
    <View key="awaited" style={styles.tile}>
      <Spinner />
    </View>
  );

  return (
    <View style={styles.grid}>
      {Children.toArray([children, adders, awaited]).map((tile) => (
        <View key={tile.key} style={[styles.cell, { width }]}>
          {tile}
        </View>
      ))}
    </View>
  );
};

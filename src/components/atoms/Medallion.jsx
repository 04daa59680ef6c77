import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { Icon } from './Icon.jsx';
import { stylesFor } from './Medallion.styles.js';
import { Text } from './Text.jsx';

const initialsOf = (name) => {
  const words = name.split(/\s+/);
  return [words[0], ...words.slice(1).slice(-1)]
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
};

/** A tinted disc that holds an icon, or a name's initials under its picture. */
export const Medallion = ({ icon, name, source, tone = 'blue', size = 40 }) => {
  const { styles, theme } = useStyles(stylesFor);
  const { tint, text } = theme.tones[tone];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.42} color={text} />
      ) : (
        <Text
          strong
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size }}
        >
          {initialsOf(name)}
        </Text>
      )}
      {source && (
        <Image source={source} accessibilityLabel={name} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Segments.styles.js';

/** Switches a whole screen between a few views. It sits in the header. */
export const Segments = ({ label, options, value, onChange }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text strong centered variant="small" color={isChosen ? 'onGold' : 'onHeader'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

import { ScrollView } from 'react-native';
import { Chip } from '#components/atoms/Chip';
import { Column, Row } from '#components/atoms/Layout';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './ChipRow.styles.js';

/** A row of filters that scrolls sideways, unless it may `wrap`. */
export const ChipRow = ({ wrap, children }) => {
  const { styles } = useStyles(stylesFor);
  if (wrap) {
    return (
      <Column>
        <Row wrap style={[styles.row, styles.wrapped]}>
          {children}
        </Row>
      </Column>
    );
  }
  return (
    <Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </Column>
  );
};

export const ChipChoices = ({ label, options, value, onChange, wrap }) => (
  <Row
    role="radiogroup"
    aria-label={label}
    wrap={wrap}
    style={wrap && { rowGap: 0, maxWidth: '100%' }}
  >
    {options.map((option) => (
      <Chip
        key={option.label}
        label={option.label}
        dot={option.dot}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);

import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useHasRoomForTable } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Figures.styles.js';

// A cell is `{ label, value, text, tone }`. It takes its tone only when its value is not nought.

export const Figure = ({ style, ...props }) => {
  const { styles } = useStyles(stylesFor);
  return <Text strong style={[styles.number, style]} {...props} />;
};

const Value = ({ cell: { value, text, tone = 'text' }, style }) => (
  <Figure strong={value !== 0} color={value === 0 ? 'quiet' : tone} style={style}>
    {text}
  </Figure>
);

export const Cells = ({ cells }) => {
  // On a phone, thousands of hours fit only two abreast. Otherwise only a long label wraps.
  const isTight = !useHasRoomForTable() && cells.some(({ text }) => text.length > 7);
  const shareOf = ({ label }) =>
    isTight ? { width: '48%' } : { flexGrow: 1, flexShrink: label.length > 10 ? 1 : 0 };
  return (
    <Row top wrap={isTight}>
      {cells.map((cell) => (
        <Stack key={cell.label} style={shareOf(cell)}>
          <Value cell={cell} />
          <Text variant="caption" color="quiet">
            {cell.label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

export const TableHeadings = ({ cells }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Row aria-hidden style={styles.headings}>
      <Stack grow />
      {cells.map(({ label }) => (
        <Text key={label} variant="caption" color="quiet" style={styles.column}>
          {label}
        </Text>
      ))}
    </Row>
  );
};

/**
 * A table's row where there is room for one. On a phone it is a card with the first four cells, and
 * the rest are for its `headline` and children to tell.
 */
export const FigureRow = ({ leading, title, detail, headline, cells, onPress, children }) => {
  const { styles } = useStyles(stylesFor);
  const isTable = useHasRoomForTable();
  const spoken = [title, detail, ...cells.map(({ label, text }) => `${label}: ${text}`)];
  return (
    <Card padded label={spoken.filter(Boolean).join(', ')} onPress={onPress}>
      <Row>
        {leading}
        <Stack grow>
          <Text strong>{title}</Text>
          {Boolean(detail) && (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          )}
        </Stack>
        {isTable
          ? cells.map((cell) => <Value key={cell.label} cell={cell} style={styles.column} />)
          : headline && <Figure variant="heading">{headline}</Figure>}
      </Row>
      {!isTable && <Cells cells={cells.slice(0, 4)} />}
      {!isTable && children}
    </Card>
  );
};

import { Icon } from '#components/atoms/Icon';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './ListRow.styles.js';

/**
 * A row in a card: `label` in small type above `title`, `detail` below. `trailing` is part of the
 * row, while `aside` holds controls of its own.
 */
export const ListRow = ({
  icon,
  leading,
  label,
  title,
  detail,
  detailColor = 'quiet',
  trailing,
  aside,
  color,
  onPress,
  children,
  ...props
}) => {
  const { styles, theme } = useStyles(stylesFor);
  const hasChevron = onPress && trailing === undefined && !aside && !color;
  return (
    <Row gap="none">
      <Touchable onPress={onPress} style={styles.row} {...props}>
        {leading}
        {icon && (
          <Stack style={styles.icon}>
            <Icon name={icon} color={theme.colors[color]} />
          </Stack>
        )}
        <Stack grow>
          {label && (
            <Text variant="caption" color="quiet">
              {label}
            </Text>
          )}
          {title && (
            <Text color={color} strong={Boolean(leading) && !label}>
              {title}
            </Text>
          )}
          {Boolean(detail) && (
            <Text variant="small" color={detailColor}>
              {detail}
            </Text>
          )}
          {children}
        </Stack>
        {hasChevron ? <Icon name="next" size={13} /> : trailing}
      </Touchable>
      {aside && <Row style={styles.aside}>{aside}</Row>}
    </Row>
  );
};

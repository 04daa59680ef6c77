import { Column, Row, Stack } from '#components/atoms/Layout';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './ActionBar.styles.js';

/** The screen's next step, pinned under the thumb. */
export const ActionBar = ({ above, children }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Stack style={styles.bar}>
      <Column gap="sm" style={styles.content}>
        {above}
        <Row>{children}</Row>
      </Column>
    </Stack>
  );
};

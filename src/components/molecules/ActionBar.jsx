import { Column, Row, Stack } from '#components/atoms/Layout';
import { useStyles } from '#themes/useStyles';
import { styles } from './ActionBar.styles.js';

/** The screen's next step, pinned under the thumb. */
export const ActionBar = ({ above, children }) => {
  const { s } = useStyles(styles);
  return (
    <Stack style={s.bar}>
      <Column gap="sm" style={s.content}>
        {above}
        <Row>{children}</Row>
      </Column>
    </Stack>
  );
};

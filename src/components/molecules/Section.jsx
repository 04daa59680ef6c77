import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Section.styles.js';

export const SectionTitle = ({ title, action, color = 'quiet' }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Row style={styles.heading}>
      <Text role="heading" aria-level={2} strong variant="small" color={color}>
        {title}
      </Text>
      {action && (
        <Stack style={styles.action}>
          <Button kind="plain" {...action} />
        </Stack>
      )}
    </Row>
  );
};

export const Section = ({ title, action, children }) => (
  <Stack gap="sm">
    {title && <SectionTitle title={title} action={action} />}
    {children}
  </Stack>
);

// One lasting element, so that a change to a row draws none of the lines again.
const DIVIDER = <Divider />;

/** A section whose rows share one card. */
export const RowGroup = ({ children, ...section }) => {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <Section {...section}>
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && DIVIDER}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
};

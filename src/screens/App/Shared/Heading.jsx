import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';

/** The top of a detail screen. Its children are pills. */
export const Heading = ({ leading, above, title, below, children }) => (
  <Row gap="lg">
    {leading}
    <Stack grow gap="sm">
      <Stack>
        {above && (
          <Text strong variant="small" color="quiet">
            {above}
          </Text>
        )}
        <Text selectable role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {below && <Text color="quiet">{below}</Text>}
      </Stack>
      {children && <Row wrap>{children}</Row>}
    </Stack>
  </Row>
);

import { Card } from '#components/atoms/Card';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useWording } from '#hooks/scope/useScope';
import { Remarks } from './Remarks.jsx';

/** A failed line, with what the inspector wrote and photographed. */
export const FindingCard = ({ line, photos, shownBy, stripe, children }) => {
  const textOf = useWording();
  return (
    <Card padded testID="finding" stripe={stripe}>
      <Stack>
        <Text variant="caption" color="quiet">
          {textOf(line.area)}
        </Text>
        <Text strong>{textOf(line)}</Text>
      </Stack>
      <Remarks shownBy={shownBy} note={line.note} photos={photos} />
      {children}
    </Card>
  );
};

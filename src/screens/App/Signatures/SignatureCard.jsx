import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { SignatureDrawing } from '#components/organisms/SignaturePad';
import { useFormat } from '#hooks/app/useFormat';
import { describeChangesSince } from '#i18n/describeResults';

/** A signature, with a warning if there are `changes` since. `details` name them. */
export const SignatureCard = ({ signature: { name, drawing, signed_at }, changes, details }) => {
  const { t } = useTranslation('signature');
  const format = useFormat();
  const warning = describeChangesSince(t, changes);
  return (
    <Card padded>
      <Row gap="md">
        <Stack grow>
          <SignatureDrawing drawing={drawing} label={t('of', { name })} />
        </Stack>
        <Stack grow>
          <Text strong>{name}</Text>
          <Text variant="small" color="quiet">
            {format.moment(signed_at)}
          </Text>
        </Stack>
      </Row>
      {warning !== '' && <Callout tone="amber" title={warning} body={details || undefined} />}
    </Card>
  );
};

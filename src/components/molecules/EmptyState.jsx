import { Button } from '#components/atoms/Button';
import { Stack } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './EmptyState.styles.js';

export const EmptyState = ({ icon, tone, title, body, action }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Stack gap="lg" style={styles.state}>
      <Medallion icon={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {body && (
          <Text color="quiet" centered>
            {body}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
};

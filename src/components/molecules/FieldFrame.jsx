import { useTranslation } from 'react-i18next';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';

/** A form control with its label above, and its error or else its hint below. */
export const FieldFrame = ({ label, optional, hint, meta, children }) => {
  const { t } = useTranslation();
  const error = meta?.touched && meta.error;
  return (
    <Stack gap="xs">
      <Text strong variant="small">
        {label}
        {optional && (
          <Text
            variant="small"
            color="quiet"
            style={{ fontWeight: '400' }}
          >{` ${t('optional')}`}</Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {t([`errors:field.${error.key}`, 'errors:invalid'], { ...error })}
        </Text>
      ) : (
        hint && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
};

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/atoms/Layout';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { EmptyState } from '#components/molecules/EmptyState';
import { Page } from '#components/molecules/Page';
import { Skeleton } from '#components/molecules/Skeleton';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useErrorText } from '#hooks/app/useFeedback';

export const ReadingProgress = ({ progress }) => {
  const { t } = useTranslation('periods');
  const { count } = useCompanyFormat();
  const { read, total } = progress ?? { read: 0, total: 0 };
  return (
    <Stack gap="sm" testID="reading">
      <Text centered variant="small" color="quiet">
        {total > 0 ? t('readSoFar', { read: count(read), total: count(total) }) : t('reading')}
      </Text>
      <Progress label={t('reading')} fraction={read / total} />
    </Stack>
  );
};

/** What a screen shows until `useWholeRead` has its records: how far it is, or why it failed. */
export const ReadingState = ({ reading: { progress, error, retry } }) => {
  const { t } = useTranslation();
  const explain = useErrorText();
  const reason = useMemo(() => error && explain(error), [error, explain]);
  const isOffline = error?.code === 'needsConnection';
  return (
    <Page>
      {error ? (
        <EmptyState
          icon={isOffline ? 'offline' : 'warning'}
          tone={isOffline ? 'grey' : 'red'}
          title={t('loadFailed')}
          body={reason}
          action={{ label: t('retry'), icon: 'retry', onPress: retry }}
        />
      ) : (
        <>
          <ReadingProgress progress={progress} />
          <Skeleton />
        </>
      )}
    </Page>
  );
};

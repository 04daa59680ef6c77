import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState';
import { Page } from '#components/molecules/Page';
import { Skeleton } from '#components/molecules/Skeleton';
import { useRecord } from '#hooks/data/useRecord';
import { useFirstSeen } from '#hooks/sync/useDraft';
import { UnfinishedComment } from '#screens/App/Jobs/CommentBox';
import { Screen } from './Screen.jsx';

export const UnavailableScreen = ({ state = 'missing', children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('goBack'), kind: 'outline', onPress: navigation.goBack };
  return (
    <Screen title="Brightshift">
      <Page>
        {state === 'loading' ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon={state === 'offline' ? 'offline' : 'hidden'}
            tone="grey"
            title={t(`unavailable.${state}.title`)}
            body={t(`unavailable.${state}.body`)}
            action={action}
          />
        )}
        {children}
      </Page>
    </Screen>
  );
};

/** Draws `children(record)` with the live record, or says why it cannot be shown. */
export const RecordGate = ({ collection, id, children }) => {
  const { state, record } = useRecord(collection, id);
  return record ? (
    children(record)
  ) : (
    <UnavailableScreen state={state}>
      {state !== 'loading' && <UnfinishedComment path={`${collection}/${id}`} />}
    </UnavailableScreen>
  );
};

/**
 * Draws a form's `children(record)` with the record as it first appeared, or with null when there
 * is no `id`. An edit is measured against what its user saw, and outlives losing sight of the record.
 */
export const FormGate = ({ collection, id, children }) => {
  const { state, record } = useRecord(collection, id);
  const seen = useFirstSeen(`${collection}/${id}`, record);
  return seen || !id ? children(seen) : <UnavailableScreen state={state} />;
};

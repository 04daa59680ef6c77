import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Spinner } from '#components/atoms/Spinner';
import { Text } from '#components/atoms/Text';
import { Section } from '#components/molecules/Section';
import { same } from '#domain/shared/values';
import { useFormat } from '#hooks/app/useFormat';
import { useIsPendingCreate } from '#hooks/data/useRecord';
import { useNames } from '#hooks/directory/useDirectory';
import { useComments } from '#hooks/thread/useThread';
import { Avatar } from '#screens/App/Shared/Avatar';
import { ClockNote } from './ClockNote.jsx';
import { CommentBox } from './CommentBox.jsx';

const SHOWN_AT_ONCE = 20;

// The thread is worked out afresh for each new comment, which should draw only itself.
const Comment = memo(function Comment({ comment }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const nameOf = useNames();
  const isUnsent = useIsPendingCreate(comment.path);
  return (
    <Row top gap="md" testID="comment">
      <Avatar id={comment.author_id} size={32} />
      <Stack grow>
        <Row wrap style={{ rowGap: 0 }}>
          <Text strong variant="small">
            {nameOf(comment.author_id)}
          </Text>
          <Text variant="caption" color="quiet">
            {isUnsent ? t('mark.waiting') : format.moment(comment.at)}
          </Text>
          <ClockNote record={comment} />
        </Row>
        <Text selectable>{comment.body}</Text>
      </Stack>
    </Row>
  );
}, same);

export const Comments = ({ job }) => {
  const { t } = useTranslation('thread');
  const { records, isLoading, isPartial, more, loadMore } = useComments(job);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const showEarlier = () => {
    setShown(shown + SHOWN_AT_ONCE);
    if (more && records.length < shown + SHOWN_AT_ONCE) loadMore();
  };
  return (
    <Section title={t('comments')}>
      <Card>
        <Stack padded gap="lg">
          {(more || records.length > shown) && (
            <Button kind="plain" label={t('earlierComments')} onPress={showEarlier} />
          )}
          {isLoading && <Spinner />}
          {isPartial && <Text color="quiet">{t('notOnPhone')}</Text>}
          {records.slice(-shown).map((comment) => (
            <Comment key={comment.id} comment={comment} />
          ))}
          <CommentBox job={job} />
        </Stack>
      </Card>
    </Section>
  );
};

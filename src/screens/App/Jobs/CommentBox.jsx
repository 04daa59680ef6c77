import { useDeferredValue, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { Input } from '#components/atoms/Input';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { NOTE_LENGTH } from '#domain/input/fields';
import { showToast, useOneAtATime } from '#hooks/app/useFeedback';
import { useTypedText, useUnsentTexts } from '#hooks/sync/useTypedText';
import { useCommentActions } from '#hooks/thread/useThread';

export const CommentBox = ({ job, onSent }) => {
  const { t } = useTranslation('thread');
  const { add } = useCommentActions();
  const run = useOneAtATime();
  const typed = useTypedText('comment');
  const text = useSyncExternalStore(typed.subscribe, typed.get);
  const { length } = text.trim();
  const isTooLong = length > NOTE_LENGTH;
  const canSend = length > 0 && !isTooLong;
  // The button dims after its comment has been drawn.
  const couldSend = useDeferredValue(canSend);

  const send = () =>
    canSend &&
    run(async () => {
      await add(job, text);
      typed.set(typed.get().replace(text, ''));
      onSent?.();
    });

  return (
    <Stack gap="xs">
      <Row style={{ alignItems: 'flex-end' }}>
        <Stack grow>
          <Input
            lines={1}
            label={t('writeComment')}
            placeholder={t('writeComment')}
            value={text}
            error={isTooLong}
            onChangeText={typed.set}
          />
        </Stack>
        <IconButton
          kind="filled"
          icon="send"
          label={t('sendComment')}
          disabled={!canSend && !couldSend}
          onPress={send}
        />
      </Row>
      {isTooLong && (
        <Text role="alert" variant="small" color="danger">
          {t('errors:field.tooLong', { max: NOTE_LENGTH })}
        </Text>
      )}
    </Stack>
  );
};

/** Lets someone who was taken off a job in mid-sentence finish that comment, and send it. */
export const UnfinishedComment = ({ path }) => {
  const { t } = useTranslation();
  return (
    useUnsentTexts().names.includes('comment') && (
      <FieldFrame label={t('unsentText')}>
        <CommentBox job={{ path }} onSent={() => showToast(t('commentIsQueued'))} />
      </FieldFrame>
    )
  );
};

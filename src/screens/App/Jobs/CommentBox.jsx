import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { Input } from '#components/atoms/Input';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { NOTE_LENGTH } from '#domain/input/fields';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useEarlierDraft, useKeepDraft } from '#hooks/sync/useDraft';
import { useCommentActions } from '#hooks/thread/useThread';
import { commentsRouteOf } from '#navigation/recordRoutes';

export const CommentBox = ({ job }) => {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { add } = useCommentActions();
  const [run] = useBusy();
  const route = commentsRouteOf(job.path);
  const [text, setText] = useState(useEarlierDraft(route).values?.comment ?? '');
  const { length } = text.trim();
  const isTooLong = length > NOTE_LENGTH;
  useKeepDraft(route, length > 0 ? { comment: text } : null);

  // Deferred, because switching the guard draws the whole navigator again.
  usePreventRemove(useDeferredValue(length > 0), async ({ data }) => {
    if (await confirm('thread:discardComment', { danger: true })) navigation.dispatch(data.action);
  });

  const send = () =>
    run(async () => {
      await add(job, text);
      setText((current) => current.replace(text, ''));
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
            onChangeText={setText}
          />
        </Stack>
        <IconButton
          kind="filled"
          icon="send"
          label={t('sendComment')}
          disabled={length === 0 || isTooLong}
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

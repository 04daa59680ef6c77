import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { rootOf } from '#domain/records/paths';
import { useConfirm } from '#hooks/app/useConfirm';
import { useOneAtATime } from '#hooks/app/useFeedback';
import { useNames } from '#hooks/directory/useDirectory';
import { useNoticeActions, useNotices } from '#hooks/sync/useNotices';
import { describeLoss, describeSubject, typedTextOf } from '#i18n/describeChanges';
import { detailRouteOf, formRouteOf } from '#navigation/recordRoutes';
import { LostPart, keepsFile } from './LostPart.jsx';

/** Says what was not saved and why, shows the input that was kept, and offers ways to use it. */
export const NoticeCard = ({ notice, isOnRecord }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const nameOf = useNames();
  const confirm = useConfirm();
  const { isVisible, reopened, sendAgain, sendAsComment, share, dismiss } =
    useNoticeActions(notice);
  const run = useOneAtATime();
  const [first] = notice.operations;
  const form = reopened && formRouteOf({ ...notice, operations: [reopened] });
  const holdsInput = notice.parts.some((part) => keepsFile(part) || typedTextOf(part));
  const context = notice.parts.some(({ values }) => values.resolution_note) ? 'note' : undefined;

  const choices = [
    form && { label: t('reopen'), run: () => navigation.navigate(...form) },
    sendAsComment && { label: t('sendAsComment', { context }), run: sendAsComment },
    sendAgain && { label: t('retry'), run: sendAgain },
    isVisible &&
      !isOnRecord && {
        label: t('open'),
        run: () => navigation.navigate(...detailRouteOf(first.path)),
      },
    {
      label: t('dismiss'),
      run: async () =>
        (!holdsInput || (await confirm('sync:dismissQuestion', { danger: true }))) && dismiss(),
    },
  ];

  return (
    <Card padded stripe="failed" testID="notice">
      <Stack>
        <Text strong variant="small" color="red">
          {t('notSaved')}
        </Text>
        <Text strong>{describeSubject(t, first)}</Text>
        {notice.causes.map((cause) => (
          <Text key={cause.id} color="quiet">
            {describeLoss(t, { ...cause, path: first.path }, nameOf)}
          </Text>
        ))}
      </Stack>
      {notice.parts.map((part) => (
        <LostPart key={part.id} part={part} onShare={() => run(() => share(part))} />
      ))}
      <Row wrap>
        {choices.filter(Boolean).map((choice) => (
          <Button
            key={choice.label}
            grow
            kind="outline"
            label={choice.label}
            onPress={() => run(choice.run)}
          />
        ))}
      </Row>
    </Card>
  );
};

export const NoticesAbout = ({ path }) =>
  useNotices()
    .list.filter(({ operations }) => rootOf(operations[0].path) === path)
    .map((notice) => <NoticeCard isOnRecord key={notice.id} notice={notice} />);

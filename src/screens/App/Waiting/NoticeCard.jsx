import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { isPicture } from '#domain/files/media';
import { rootOf } from '#domain/records/paths';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useNames } from '#hooks/directory/useDirectory';
import { useLocalSource } from '#hooks/media/useMedia';
import { useNoticeActions, useNotices } from '#hooks/sync/useNotices';
import {
  describeLoss,
  describeOperation,
  describeSubject,
  typedTextOf,
} from '#i18n/describeChanges';
import { detailRouteOf, formRouteOf } from '#navigation/recordRoutes';
import { PictureTile, TileGrid } from '#screens/App/Jobs/Tiles';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './NoticeCard.styles.js';

const LostOperation = ({ operation, onShare }) => {
  const { t } = useTranslation('sync');
  const { styles } = useStyles(stylesFor);
  const source = useLocalSource(isPicture(operation.values) && operation.media);
  const typed = typedTextOf(operation);
  return (
    <Stack gap="xs" style={styles.input}>
      <Text strong variant="small">
        {describeOperation(t, operation)}
      </Text>
      {typed !== '' && (
        <Text selectable variant="small">
          {typed}
        </Text>
      )}
      {source && (
        <TileGrid>
          <PictureTile source={source} label={t('thread:photo')} />
        </TileGrid>
      )}
      {operation.media && (
        <Button kind="plain" icon="share" label={t('saveCopy')} onPress={onShare} />
      )}
    </Stack>
  );
};

/** Says what was not saved and why, shows the input that was kept, and offers ways to use it. */
export const NoticeCard = ({ notice, isOnRecord }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const nameOf = useNames();
  const confirm = useConfirm();
  const { isVisible, sendAgain, sendAsComment, share, dismiss } = useNoticeActions(notice);
  const [run] = useBusy();
  const [first] = notice.operations;
  const form = (isVisible || first.type === 'create') && formRouteOf(notice);
  const holdsInput = notice.operations.some(
    (operation) => operation.media || typedTextOf(operation),
  );

  const choices = [
    form && { label: t('reopen'), run: () => navigation.navigate(...form) },
    sendAsComment && { label: t('sendAsComment'), run: sendAsComment },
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
        <Text color="quiet">{describeLoss(t, notice, nameOf)}</Text>
      </Stack>
      {notice.operations.map((operation) => (
        <LostOperation
          key={operation.id}
          operation={operation}
          onShare={() => run(() => share(operation))}
        />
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

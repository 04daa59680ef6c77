import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { Skeleton } from '#components/molecules/Skeleton';
import { useBoard } from '#hooks/board/useBoard';
import { ScheduleShortcuts } from '#screens/App/Schedule/ScheduleShortcuts';
import { useHasRoomForTable } from '#themes/useColumn';
import { BoardActions } from './BoardActions.jsx';
import { BoardRow, ColumnHeadings } from './BoardRow.jsx';
import { BoardSummary, BoardTitle } from './BoardSummary.jsx';
import { OtherDays } from './OtherDays.jsx';

const MOST_ROWS = { phone: 5, table: 10 };

const WorstRows = ({ board: { list, chosen, schedule } }) => {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const most = MOST_ROWS[useHasRoomForTable() ? 'table' : 'phone'];
  const count = list.records.length;
  return (
    <BoardActions schedule={schedule}>
      <ColumnHeadings />
      {list.records.slice(0, most).map((entry) => (
        <Fragment key={entry.id}>
          <Divider />
          <BoardRow entry={entry} />
        </Fragment>
      ))}
      {count > most && (
        <>
          <Divider />
          <Button
            kind="plain"
            label={t('showAll', { count })}
            onPress={() => navigation.navigate('Board', chosen)}
          />
        </>
      )}
    </BoardActions>
  );
};

/** The Board with only its worst rows, so that the rest of Home stays within reach. */
export const HomeBoard = () => {
  const { t } = useTranslation('board');
  const board = useBoard();
  const { records, isLoading, isPartial, hasFailed, refresh } = board.list;
  const isEmpty = records.length === 0 && !isLoading && !isPartial && !hasFailed;
  const { day } = board.view;
  return (
    <Stack gap="sm">
      <BoardTitle title={t('title')} board={board} />
      <Card>
        <BoardSummary board={board} />
        {records.length > 0 && <WorstRows board={board} />}
        {isEmpty && (
          <>
            <Divider />
            <ListRow icon="order" title={t('empty.title')} detail={t('empty.body')} />
          </>
        )}
      </Card>
      {isLoading && <Skeleton cards={2} />}
      {isPartial && (
        <Text centered variant="small" color="quiet">
          {t('onlyWhatIsSaved')}
        </Text>
      )}
      {hasFailed && (
        <Callout
          tone="red"
          body={t('loadFailed')}
          actions={[{ label: t('retry'), onPress: refresh }]}
        />
      )}
      <OtherDays board={board} />
      <ScheduleShortcuts day={day > board.schedule.today ? day : undefined} />
    </Stack>
  );
};

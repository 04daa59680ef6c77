import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Stack } from '#components/atoms/Layout';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useBoard } from '#hooks/board/useBoard';
import { Screen } from '#screens/App/Shared/Screen';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Board.styles.js';
import { BoardActions } from './BoardActions.jsx';
import { BoardRow, ColumnHeadings } from './BoardRow.jsx';
import { BoardSummary, BoardTitle } from './BoardSummary.jsx';
import { OtherDays } from './OtherDays.jsx';

// The rows are drawn as they come into view, so each brings its own part of their shared card.
const FramedRow = ({ record: { entry, isFirst, isLast } }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <Stack style={[styles.framed, isFirst && styles.first, isLast && styles.last]}>
      {isFirst && <ColumnHeadings />}
      <BoardRow entry={entry} />
    </Stack>
  );
};

const framed = (entry, index, { length }) => ({
  id: entry.id,
  entry,
  isFirst: index === 0,
  isLast: index === length - 1,
});

export const BoardScreen = ({ navigation }) => {
  const { t } = useTranslation('board');
  const [board, { zoneName }] = [useBoard(), useCompanyFormat()];
  const header = (
    <Stack gap="sm">
      <BoardTitle title={t('worstFirst')} board={board} />
      <Card>
        <BoardSummary board={board} />
      </Card>
      <OtherDays board={board} />
    </Stack>
  );
  return (
    <Screen wide title={t('title')} subtitle={t('daysRun', { zone: zoneName })}>
      <BoardActions schedule={board.schedule}>
        <RecordList
          dense
          list={{ ...board.list, records: board.list.records.map(framed) }}
          Item={FramedRow}
          header={header}
          filters={board.view}
          empty={invitationTo(t, 'order', () => navigation.navigate('OrderForm'))}
        />
      </BoardActions>
    </Screen>
  );
};

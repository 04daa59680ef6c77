import { useTranslation } from 'react-i18next';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useFormat } from '#hooks/app/useFormat';
import { useBuilding, useNames } from '#hooks/directory/useDirectory';
import { useOpenJob } from '#hooks/schedule/useOpenJob';
import { describeRealTimes, describeRemarks, peopleOn } from '#i18n/describeBoard';
import { describeSome } from '#i18n/describeSchedule';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { toneOf } from '#themes/tones';
import { useHasRoomForTable } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Board.styles.js';
import { RowButtons } from './BoardActions.jsx';

const COLUMNS = ['state', 'building', 'crew', 'times', 'remarks'];
const ROOM_FOR_TITLES = 1100;
const CALM_STATES = ['underWay', 'toCome'];

const Quiet = (props) => <Text variant="small" color="quiet" {...props} />;

const useWords = (entry) => {
  const { t } = useTranslation('board');
  const [format, nameOf] = [useFormat(), useNames()];
  const { job, state } = entry;
  // Those who are missing are named in the remarks.
  const people = state === 'needsCover' ? job.presentIds : peopleOn(job);
  return {
    ...useBuilding(job),
    state: t(`state.${state}`),
    crew: describeSome(t, people.map(nameOf)) || t('schedule:nobody'),
    planned: format.hours(job),
    real: describeRealTimes(t, format, job),
    remarks: describeRemarks(t, format, nameOf, entry).join(' · '),
    remarkTone: CALM_STATES.includes(state) ? 'amber' : toneOf(state),
  };
};

const Lines = ({ entry }) => {
  const words = useWords(entry);
  return (
    <>
      <Row>
        <Text strong numberOfLines={1}>
          {words.building}
          {words.client && <Quiet style={{ fontWeight: '400' }}>{` · ${words.client}`}</Quiet>}
        </Text>
        <UnsentMark path={entry.job.path} />
      </Row>
      <Row wrap style={{ rowGap: 0 }}>
        <Text variant="small">{words.crew}</Text>
        <Quiet>{words.real ?? words.planned}</Quiet>
      </Row>
      <Text variant="small" color={words.remarkTone}>
        <Text strong variant="small" color={toneOf(entry.state)}>
          {words.state}
        </Text>
        {words.remarks && ` · ${words.remarks}`}
      </Text>
    </>
  );
};

const Cells = ({ entry }) => {
  const { styles } = useStyles(stylesFor);
  const words = useWords(entry);
  const title = useHasRoomForTable(ROOM_FOR_TITLES) && entry.job.title;
  return (
    <>
      <Stack style={styles.state}>
        <Pill state={entry.state} label={words.state} />
      </Stack>
      <Stack style={styles.building}>
        <Row>
          <Text strong>{words.building}</Text>
          <UnsentMark path={entry.job.path} />
        </Row>
        <Quiet variant="caption" numberOfLines={1}>
          {[words.client, title].filter(Boolean).join(' · ')}
        </Quiet>
      </Stack>
      <Text variant="small" style={styles.crew}>
        {words.crew}
      </Text>
      <Stack style={styles.times}>
        {words.real && <Text variant="small">{words.real}</Text>}
        <Quiet variant="caption">{words.planned}</Quiet>
      </Stack>
      <Text variant="small" color={words.remarkTone} style={styles.remarks}>
        {words.remarks}
      </Text>
    </>
  );
};

/** Above the first row, where the rows are a table. */
export const ColumnHeadings = () => {
  const { t } = useTranslation('board');
  const { styles } = useStyles(stylesFor);
  return (
    useHasRoomForTable() && (
      <Row gap="none" style={styles.row}>
        <Stack style={[styles.opener, styles.cells, styles.headings]}>
          {COLUMNS.map((column) => (
            <Quiet key={column} strong variant="caption" style={styles[column]}>
              {t(`column.${column}`)}
            </Quiet>
          ))}
        </Stack>
        <Stack style={styles.tableActions} />
      </Row>
    )
  );
};

export const BoardRow = ({ entry }) => {
  const { styles, theme } = useStyles(stylesFor);
  const [open, isTable] = [useOpenJob(), useHasRoomForTable()];
  return (
    <Row gap="none" testID="board-row" style={styles.row}>
      <Touchable onPress={() => open(entry.job)} style={[styles.opener, isTable && styles.cells]}>
        {isTable ? <Cells entry={entry} /> : <Lines entry={entry} />}
      </Touchable>
      <Row gap="xs" style={isTable ? styles.tableActions : styles.actions}>
        <RowButtons entry={entry} />
      </Row>
      <Stack style={[styles.stripe, { backgroundColor: theme.tones[toneOf(entry.state)].solid }]} />
    </Row>
  );
};

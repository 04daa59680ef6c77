import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip';
import { Row, Stack } from '#components/atoms/Layout';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { SectionTitle } from '#components/molecules/Section';
import { Stepper } from '#components/molecules/Stepper';
import { usePicker } from '#components/organisms/LivePicker';
import { EVERYWHERE } from '#domain/board/areas';
import { compareText } from '#domain/shared/compareText';
import { without } from '#domain/shared/values';
import { shiftCalendarDate } from '#domain/time/calendar';
import { isAfterMidnight, workingDayStart } from '#domain/time/workingDays';
import { useUser } from '#hooks/account/useAccount';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useDayPicker } from '#hooks/app/useDayPicker';
import { useNames } from '#hooks/directory/useDirectory';
import { describeNearDay } from '#i18n/describeBoard';
import { useHasRoomForTable } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Board.styles.js';

const AreaChip = ({ board: { areas, view, choose } }) => {
  const { t } = useTranslation('board');
  const [{ id }, nameOf] = [useUser(), useNames()];
  const own = { value: id, label: t('area.mine'), detail: t('area.mineHint') };
  const others = without(areas, [id])
    .map((value) => ({ value, label: nameOf(value) }))
    .sort((a, b) => compareText(a.label, b.label));
  const options = [
    ...(areas.includes(id) ? [own] : []),
    { value: EVERYWHERE, label: t('area.all') },
    ...others,
  ];
  const ask = usePicker({ title: t('area.title'), options, value: view.area });
  const pick = async () => {
    const picked = await ask();
    if (picked) choose({ area: picked.value });
  };
  const { label } = options.find(({ value }) => value === view.area);
  return <Chip icon="down" label={label} onPress={pick} />;
};

/** A heading, with whose buildings are shown if any have a supervisor. */
export const BoardTitle = ({ title, board }) => {
  const { styles } = useStyles(stylesFor);
  if (board.areas.length === 0) return <SectionTitle title={title} />;
  return (
    <Row wrap style={styles.title}>
      <SectionTitle title={title} />
      <AreaChip board={board} />
    </Row>
  );
};

const DayStepper = ({ board: { schedule, view, choose } }) => {
  const { t } = useTranslation('board');
  const [format, askForDay] = [useCompanyFormat(), useDayPicker()];
  const { zone, today, now } = schedule;
  // Today is left unchosen, so that a Board that stays open moves on to the next day.
  const show = (day) => day && choose({ day: day === today ? undefined : day, state: undefined });
  const step = (label, days) => ({ label, onPress: () => show(shiftCalendarDate(view.day, days)) });
  const isTonight = view.day === today && isAfterMidnight(zone, now);
  const near = isTonight ? t('tonight') : describeNearDay(t, today, view.day);
  return (
    <Stepper
      onCard
      name={t('day')}
      value={[near, format.date(workingDayStart(zone, view.day))].filter(Boolean).join(' · ')}
      previous={step(t('previousDay'), -1)}
      next={step(t('nextDay'), 1)}
      onPick={async () => show(await askForDay(t('day'), view.day))}
    />
  );
};

/** The day, how far along it is, and a chip for each state that it has jobs in. */
export const BoardSummary = ({ board }) => {
  const { t } = useTranslation('board');
  const { styles } = useStyles(stylesFor);
  const isWide = useHasRoomForTable();
  const { counts, done, running, total } = board.figures;
  const progress = t('workOrders:progress', { done, total });
  const states = Object.entries(counts).map(([state, count]) => ({
    value: state,
    dot: state,
    label: `${t(`state.${state}`)} ${count}`,
  }));
  return (
    <Stack style={total > 0 && styles.summary}>
      <Row wrap gap="none">
        <Stack style={styles.day}>
          <DayStepper board={board} />
        </Stack>
        {total > 0 && (
          <Row gap="md" style={styles.progress}>
            <Stack grow>
              <Progress
                tone="green"
                label={progress}
                fraction={done / total}
                begun={running / total}
              />
            </Stack>
            <Text strong variant="small">
              {progress}
            </Text>
          </Row>
        )}
      </Row>
      {states.length > 1 && (
        <ChipRow wrap={isWide}>
          <ChipChoices
            wrap={isWide}
            label={t('column.state')}
            options={[{ label: t('common:all') }, ...states]}
            value={board.view.state}
            onChange={(state) => board.choose({ state })}
          />
        </ChipRow>
      )}
    </Stack>
  );
};

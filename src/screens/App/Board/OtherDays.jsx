import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { ListRow } from '#components/molecules/ListRow';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { sumsOf } from '#domain/shared/sums';
import { shiftCalendarDate } from '#domain/time/calendar';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useLeftOverCount, useTroubledDays } from '#hooks/board/useBoard';
import { describeTrouble } from '#i18n/describeBoard';

const Yesterday = ({ board }) => {
  const { t } = useTranslation('board');
  const count = useLeftOverCount(board);
  if (count === 0) return null;
  return (
    <Card stripe="pending">
      <ListRow
        icon="history"
        label={t('previousDay')}
        title={t('leftOver', { count })}
        onPress={() =>
          board.choose({ day: shiftCalendarDate(board.view.day, -1), state: undefined })
        }
      />
    </Card>
  );
};

const DaysAhead = ({ board }) => {
  const { t } = useTranslation('board');
  const [ask, format, days] = [useSheet(), useCompanyFormat(), useTroubledDays(board)];
  if (!days) return null;

  const trouble = describeTrouble(t, sumsOf(days, ['gaps', 'clashes']));
  const pick = async () => {
    const options = days.map((each) => ({
      value: each.day,
      icon: 'calendar',
      label: format.day(each.day),
      detail: describeTrouble(t, each),
    }));
    const picked = await ask(PickerSheet, { title: t('ahead.title'), options });
    if (picked) board.choose({ day: picked.value, state: undefined });
  };
  return (
    <Card stripe={trouble ? 'pending' : undefined}>
      <ListRow
        icon={trouble ? 'warning' : 'done'}
        label={t('ahead.title')}
        title={trouble || t('ahead.clear')}
        onPress={trouble ? pick : undefined}
      />
    </Card>
  );
};

/** Beside today's Board: what the day before left open, and the coming week's gaps and clashes. */
export const OtherDays = ({ board }) => {
  const { isKnown, list, schedule, view } = board;
  const isRead = isKnown && !list.isLoading && !list.isPartial && !list.hasFailed;
  return (
    isRead &&
    view.day === schedule.today && (
      <>
        <Yesterday board={board} />
        <DaysAhead board={board} />
      </>
    )
  );
};

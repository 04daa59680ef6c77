import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Row } from '#components/atoms/Layout';
import { Callout } from '#components/molecules/Callout';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { isField } from '#domain/people/roles';
import { isCalendarDate } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useFormat } from '#hooks/app/useFormat';
import { useFoundOrders } from '#hooks/workOrders/useFoundOrders';
import { useOrders } from '#hooks/workOrders/useWorkOrders';
import { Screen } from '#screens/App/Shared/Screen';
import { OrderCard } from './OrderCard.jsx';
import { OrderFilters } from './OrderFilters.jsx';

const SPREAD = { justifyContent: 'space-between', rowGap: 0, marginVertical: -10 };

// A link may hold anything.
const dayIn = (text) => (text && isCalendarDate(text) ? text : undefined);

/** Shows only while a list that opens on today has left unfinished work behind. */
const LeftBehind = ({ filters, before, onPress }) => {
  const { t } = useTranslation('board');
  const { records } = useOrders({ ...filters, before, limit: 1 });
  return (
    records.length > 0 && (
      <Button kind="caution" icon="warning" label={t('find.leftBehind')} onPress={onPress} />
    )
  );
};

export const OrdersScreen = ({ navigation }) => {
  const { t } = useTranslation('workOrders');
  const [user, format] = [useUser(), useFormat()];
  const {
    filters: chosen,
    setFilters,
    searchBox,
    onClearFilters,
  } = useFilters({
    status: 'unfinished',
    assignee: isField(user) ? user.id : undefined,
  });
  const filters = { ...chosen, from: dayIn(chosen.from), before: dayIn(chosen.before) };
  const { list, from, numbered, leftOut } = useFoundOrders(filters);
  const headingOf = useCallback(
    (order) =>
      format.day(order.scheduled_start) + (order === numbered ? ` · #${order.number}` : ''),
    [format, numbered],
  );
  const create = () => navigation.navigate('OrderForm');

  // Whoever goes to another day is not looking only for what is left to do.
  const isToDo = filters.status === 'unfinished';
  const goTo = (days) =>
    setFilters({
      from: undefined,
      before: undefined,
      ...(isToDo && { status: undefined }),
      ...days,
    });
  const isAway = Boolean(filters.from ?? filters.before);
  const header = (
    <>
      {leftOut > 0 && <Callout tone="amber" body={t('board:find.leftOut', { count: leftOut })} />}
      <Row wrap style={SPREAD}>
        {from && (
          <Button
            kind="plain"
            icon="history"
            label={t('board:find.earlier')}
            onPress={() => goTo({ before: from })}
          />
        )}
        {isAway && (
          <Button
            kind="plain"
            label={t('board:find.backToToday')}
            onPress={() => setFilters({ from: undefined, before: undefined })}
          />
        )}
        {from && isToDo && !isAway && !filters.search && (
          <LeftBehind
            filters={filters}
            before={from}
            onPress={() => setFilters({ before: from })}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title={t('title')}
      below={<SearchField label={t('board:find.search')} {...searchBox} />}
      add={{ label: t('new'), onPress: create }}
    >
      <OrderFilters
        filters={filters}
        setFilters={setFilters}
        jumpTo={(day) => goTo({ from: day })}
      />
      <RecordList
        list={list}
        Item={OrderCard}
        header={(from || isAway || leftOut > 0) && header}
        headingOf={headingOf}
        filters={filters}
        onClearFilters={onClearFilters}
        empty={invitationTo(t, 'order', create)}
      />
    </Screen>
  );
};

import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Stack } from '#components/atoms/Layout';
import { Spinner } from '#components/atoms/Spinner';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { EmptyState } from '#components/molecules/EmptyState';
import { SectionTitle } from '#components/molecules/Section';
import { Skeleton } from '#components/molecules/Skeleton';
import { useColumn } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './RecordList.styles.js';

const withHeadings = (records, headingOf) => {
  let last;
  return records.flatMap((record) => {
    const heading = headingOf(record);
    if (heading === last) return [record];
    last = heading;
    return [{ id: `heading ${record.id}`, heading }, record];
  });
};

/** The usual empty state, from the `empty` words of the screen's own namespace. */
export const invitationTo = (t, icon, onPress) => ({
  icon,
  title: t('empty.title'),
  body: t('empty.body'),
  action: { label: t('empty.action'), onPress },
});

const Cell = ({ Item, heading, record, dense }) => {
  const { styles } = useStyles(stylesFor);
  return heading ? (
    <Stack style={styles.heading}>
      <SectionTitle title={heading} />
    </Stack>
  ) : (
    <Stack testID="row" id={record.id} style={!dense && styles.row}>
      <Item record={record} />
    </Stack>
  );
};

/**
 * A virtualised list with all of its states. `list` is what a list hook gives. `onClearFilters` is
 * passed while filters are on, so that no rows reads as no match. Other `filters` open at the top.
 * A `dense` one has no gaps between its rows.
 */
export const RecordList = ({
  list,
  Item,
  headingOf,
  header,
  footer,
  empty,
  filters,
  onClearFilters,
  dense,
}) => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  const { records, isLoading, hasFailed, isPartial, more, loadMore, refresh, isRefreshing } = list;
  const rows = useMemo(
    () => (headingOf ? withHeadings(records, headingOf) : records),
    [records, headingOf],
  );
  const column = useColumn();
  const scroller = useRef(null);
  const filtersKey = JSON.stringify(filters);
  useLayoutEffect(() => {
    scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [filtersKey]);
  const retry = { label: t('retry'), icon: 'retry', onPress: refresh };

  const placeholder = () => {
    if (isLoading) return <Skeleton />;
    if (hasFailed)
      return (
        <EmptyState
          icon="warning"
          tone="red"
          title={t('loadFailed')}
          body={t('loadFailedHint')}
          action={retry}
        />
      );
    if (onClearFilters) {
      const action = { label: t('noMatch.clear'), kind: 'outline', onPress: onClearFilters };
      return (
        <EmptyState
          icon="search"
          tone="grey"
          title={t('noMatch.title')}
          body={t('noMatch.body')}
          action={action}
        />
      );
    }
    return empty ? <EmptyState {...empty} /> : null;
  };

  const top = (header || isPartial) && (
    <Stack gap="lg" style={styles.row}>
      {isPartial && (
        <Text centered variant="small" color="quiet">
          {t('onlyWhatIsSaved')}
        </Text>
      )}
      {header}
    </Stack>
  );
  const failure = hasFailed && <Callout tone="red" body={t('loadFailed')} actions={[retry]} />;

  return (
    <FlatList
      ref={scroller}
      testID="list"
      tabIndex={0}
      aria-busy={Boolean(isLoading)}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Cell
          Item={Item}
          dense={dense}
          heading={item.heading}
          record={item.heading ? null : item}
        />
      )}
      ListHeaderComponent={top || null}
      ListEmptyComponent={placeholder()}
      ListFooterComponent={
        (records.length > 0 &&
          (failure ||
            ((more || isLoading) && (
              <Stack testID="more">
                <Spinner />
              </Stack>
            )))) ||
        footer ||
        null
      }
      onEndReached={more && !hasFailed ? loadMore : undefined}
      onRefresh={refresh}
      refreshing={Boolean(isRefreshing)}
      initialNumToRender={5}
      // Rows shown while the answer is awaited may all be replaced, so none is drawn ahead.
      windowSize={isLoading ? 1 : 5}
      strictMode
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[column, styles.content]}
    />
  );
};

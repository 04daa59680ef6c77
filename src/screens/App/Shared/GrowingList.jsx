import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/molecules/Section';
import { FEW, ShortList } from './ShortList.jsx';

/** A list's first few rows in one card, which grows in place. Its children come before the rows. */
export const GrowingList = ({ title, emptyText, list, Item, children }) => {
  const { t } = useTranslation('sites');
  const [most, setMost] = useState(FEW.limit);
  if (list.records.length === 0)
    return <ShortList title={title} list={list} emptyText={emptyText} />;
  const showMore = () => {
    setMost(most + FEW.limit);
    if (list.more) list.loadMore();
  };
  const hasMore = list.more || list.records.length > most;
  return (
    <RowGroup title={title} action={hasMore && { label: t('showMore'), onPress: showMore }}>
      {children}
      {list.records.slice(0, most).map((record) => (
        <Item key={record.id} record={record} />
      ))}
    </RowGroup>
  );
};

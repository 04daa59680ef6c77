import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Text } from '#components/atoms/Text';
import { Section } from '#components/molecules/Section';
import { Skeleton } from '#components/molecules/Skeleton';

/** Added to a list's filters, so that it reads no more than is shown. */
export const FEW = { limit: 3 };

/** The first few rows of a list, inside another screen. */
export const ShortList = ({ title, list, Item, most = FEW.limit, emptyText, onSeeAll, add }) => {
  const { t } = useTranslation();
  const { records, isLoading, hasFailed, isPartial, more } = list;
  const reason = (hasFailed && t('loadFailed')) || (isPartial && t('noneSaved')) || emptyText;
  const placeholder = isLoading ? (
    <Skeleton cards={1} />
  ) : (
    <Card padded>
      <Text color="quiet">{reason}</Text>
    </Card>
  );
  return (
    <Section
      title={title}
      action={onSeeAll && (more || records.length > 0) && { label: t('seeAll'), onPress: onSeeAll }}
    >
      {records.slice(0, onSeeAll ? most : undefined).map((record) => (
        <Item key={record.id} record={record} />
      ))}
      {records.length === 0 && placeholder}
      {add && <Button kind="outline" icon="add" {...add} />}
    </Section>
  );
};

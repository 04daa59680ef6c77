import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { CheckMark } from '#components/atoms/CheckMark';
import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { LARGEST_QUANTITY } from '#domain/reporting/supplies';
import { useFormat } from '#hooks/app/useFormat';
import { useSupplyItems } from '#hooks/reporting/useSupplies';
import { useWording } from '#hooks/scope/useScope';
import { pictureOf } from './supplyPictures.js';

const ItemChoice = ({ item, quantity, askedAt, onChange }) => {
  const { t } = useTranslation('reporting');
  const format = useFormat();
  const name = useWording()(item, 'name');
  const isChosen = quantity > 0;
  const counter = (
    <Row gap="none">
      <IconButton
        icon="subtract"
        label={t('fewer', { name })}
        onPress={() => onChange(quantity - 1)}
      />
      <Text strong aria-live="polite">
        {quantity}
      </Text>
      <IconButton
        icon="add"
        label={t('more', { name })}
        disabled={quantity === LARGEST_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </Row>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChosen}
      leading={<CheckMark checked={isChosen} />}
      trailing={!isChosen && <Icon name={pictureOf(item.id)} size={20} />}
      aside={isChosen && counter}
      onPress={() => onChange(isChosen ? 0 : 1)}
    >
      <Text>{name}</Text>
      {askedAt !== undefined && (
        <Text variant="caption" color="amber">
          {t('asked', { day: format.day(askedAt) })}
        </Text>
      )}
    </ListRow>
  );
};

/** The company's list, to tick and count. `asked` holds, by item, when it was already asked for. */
export const SuppliesField = ({ asked }) => {
  const { t } = useTranslation('reporting');
  const [{ value }, meta, { setValue }] = useField('supplies');
  const { records } = useSupplyItems();
  const quantityOf = ({ id }) => value.find(({ item_id }) => item_id === id)?.quantity ?? 0;

  const change = ({ id, name, name_es }, quantity) => {
    const byItem = new Map(value.map((supply) => [supply.item_id, supply]));
    byItem.set(id, { item_id: id, name, name_es, quantity });
    setValue([...byItem.values()].filter((supply) => supply.quantity > 0));
  };
  return (
    <Stack gap="xs">
      {/* The list is long, so its error goes above it. */}
      <FieldFrame label={t('whatIsNeeded')} meta={meta} />
      <RowGroup>
        {records
          .filter((item) => !item.archived || quantityOf(item) > 0)
          .map((item) => (
            <ItemChoice
              key={item.id}
              item={item}
              quantity={quantityOf(item)}
              askedAt={asked?.get(item.id)}
              onChange={(quantity) => change(item, quantity)}
            />
          ))}
      </RowGroup>
    </Stack>
  );
};

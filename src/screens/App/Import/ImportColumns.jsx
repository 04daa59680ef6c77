import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './ImportColumns.styles.js';
import { ImportContext } from './ImportContext.jsx';

const MOST_UNUSED_SHOWN = 4;

export const columnNameOf = ({ heading, place }, t) => heading || t('unnamedColumn', { place });

const ColumnRow = ({ at }) => {
  const { t } = useTranslation('import');
  const { styles } = useStyles(stylesFor);
  const ask = useSheet();
  const { layout, preview, chooseMeaning, isBusy } = use(ImportContext);
  const column = preview.table.columns[at];
  const meaning = preview.meanings[at];
  const name = columnNameOf(column, t);
  const labelOf = (value) => t(value ? `meaning.${value}` : 'notImported');

  const change = async () => {
    const picked = await ask(PickerSheet, {
      title: t('whatIs', { name }),
      options: [null, ...layout.meanings].map((value) => ({ value, label: labelOf(value) })),
      value: meaning,
    });
    if (picked) chooseMeaning(at, picked.value);
  };

  const choice = (
    <Row style={styles.choice}>
      <Text
        strong={Boolean(meaning)}
        variant="small"
        color={meaning ? 'primary' : 'quiet'}
        style={styles.meaning}
      >
        {labelOf(meaning)}
      </Text>
      <Icon name="down" size={11} />
    </Row>
  );
  return (
    <ListRow title={name} trailing={choice} disabled={isBusy} onPress={change}>
      <Text variant="small" color="quiet" numberOfLines={1}>
        {column.samples[0].replaceAll('\n', ', ')}
      </Text>
    </ListRow>
  );
};

/** Each column with a sample and its meaning. A wide export's unused columns start folded away. */
export const ImportColumns = () => {
  const { t } = useTranslation('import');
  const { meanings, decided } = use(ImportContext).preview;
  const [showsAll, setShowsAll] = useState(false);
  const columns = [...meanings.keys()];
  const unused = columns.filter((at) => !meanings[at] && !decided.includes(at));
  const folded = showsAll || unused.length <= MOST_UNUSED_SHOWN ? [] : unused;
  return (
    <RowGroup title={t('columns')}>
      {columns
        .filter((at) => !folded.includes(at))
        .map((at) => (
          <ColumnRow key={at} at={at} />
        ))}
      {folded.length > 0 && (
        <ListRow
          color="primary"
          title={t('showAll', { count: folded.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
};

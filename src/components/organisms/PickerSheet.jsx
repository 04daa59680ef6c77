import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '#components/atoms/Button';
import { CheckMark } from '#components/atoms/CheckMark';
import { Stack } from '#components/atoms/Layout';
import { Spinner } from '#components/atoms/Spinner';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { SearchField } from '#components/molecules/SearchField';
import { searchFor } from '#domain/records/search';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './PickerSheet.styles.js';
import { Sheet } from './Sheet.jsx';

const MOST_WITHOUT_SEARCH = 8;

/** An option that stands for those that have yet to arrive. */
export const STILL_LOADING = { value: 'still loading', label: '' };

/**
 * Answers with `{ value }`. It picks several when `value` is an array, and is a plain menu when
 * its options have icons. A `retired` option shows only while it is the one chosen.
 */
export const PickerSheet = ({ title, options, value, emptyText, onDone }) => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState([value].flat());
  const several = Array.isArray(value);
  const wasChosen = (option) => [value].flat().includes(option.value);
  const offered = options.filter((option) => !option.retired || wasChosen(option));
  const isLong = offered.length > MOST_WITHOUT_SEARCH;
  // By what was chosen as it opened, so that a row does not move when it is ticked.
  const ordered = isLong
    ? [...offered.filter(wasChosen), ...offered.filter((option) => !wasChosen(option))]
    : offered;
  const isFound = searchFor(search);

  const renderItem = ({ item }) => {
    if (item === STILL_LOADING) {
      return (
        <Stack padded>
          <Spinner />
        </Stack>
      );
    }
    const checked = chosen.includes(item.value);
    const toggle = () =>
      setChosen(checked ? chosen.filter((each) => each !== item.value) : [...chosen, item.value]);
    const choice = {
      role: several ? 'checkbox' : 'radio',
      'aria-checked': checked,
      trailing: <CheckMark round={!several} checked={checked} />,
    };
    return (
      <ListRow
        icon={item.icon}
        leading={item.leading}
        title={item.label}
        detail={item.detail}
        detailColor={item.tone}
        onPress={several ? toggle : () => onDone({ value: item.value })}
        {...(item.icon ? { trailing: null } : choice)}
      />
    );
  };

  const list = (
    <>
      {isLong && (
        <Stack style={styles.search}>
          <SearchField label={t('search')} value={search} onChange={setSearch} />
        </Stack>
      )}
      <FlatList
        data={ordered.filter(
          (option) => option === STILL_LOADING || isFound(`${option.label} ${option.detail ?? ''}`),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderItem}
        windowSize={5}
        strictMode
        keyboardShouldPersistTaps="handled"
        style={isLong ? styles.longList : styles.shortList}
        ListEmptyComponent={
          <Stack padded>
            <Text centered color="quiet">
              {(offered.length === 0 && emptyText) || t('noMatch.title')}
            </Text>
          </Stack>
        }
      />
      {several && (
        <Stack padded>
          <Button label={t('done')} onPress={() => onDone({ value: chosen })} />
        </Stack>
      )}
    </>
  );
  return <Sheet title={title} list={list} onDone={onDone} />;
};

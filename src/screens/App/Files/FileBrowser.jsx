import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { FILE_CATEGORIES } from '#domain/kinds/files';
import { useFiles } from '#hooks/files/useFiles';
import { Screen } from '#screens/App/Shared/Screen';
import { FileCard } from './FileCard.jsx';
import { homeFor } from './LinkedFiles.jsx';

export const FileList = ({ filters, ...list }) => (
  <RecordList list={useFiles(filters)} Item={FileCard} filters={filters} {...list} />
);

/** The search, category filters and upload button around `Contents`. */
export const FileBrowser = ({
  title,
  filtering: { filters, setFilter, searchBox, onClearFilters },
  Contents,
}) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const upload = () => navigation.navigate('FileForm', homeFor(filters));
  const categories = [
    { label: t('all') },
    ...optionsOf(FILE_CATEGORIES, (name) => t(`filter.${name}`)),
  ];
  return (
    <Screen
      title={title}
      below={<SearchField label={t('search')} {...searchBox} />}
      add={{ label: t('upload'), onPress: upload }}
    >
      <ChipRow>
        <ChipChoices
          label={t('categoryField')}
          options={categories}
          value={filters.category}
          onChange={setFilter('category')}
        />
      </ChipRow>
      <Contents
        filters={filters}
        onClearFilters={onClearFilters}
        empty={invitationTo(t, 'folder', upload)}
      />
    </Screen>
  );
};

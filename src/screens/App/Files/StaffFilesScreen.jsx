import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { ListRow } from '#components/molecules/ListRow';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { useFilters } from '#hooks/app/useFilters';
import { useStaffFiles } from '#hooks/files/useStaffFiles';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { Screen } from '#screens/App/Shared/Screen';
import { useStyles } from '#themes/useStyles';
import { FilePills } from './FileMarks.jsx';
import { stylesFor } from './StaffFilesScreen.styles.js';

const CERTIFICATE = { category: 'certificate' };

const NameCard = ({ record: { name, lacking, total, onPress } }) => {
  const { t } = useTranslation('files');
  const { styles } = useStyles(stylesFor);
  const words = t('staff.covered', { have: total - lacking, total });
  return (
    <Card>
      <ListRow
        leading={<Medallion icon={lacking ? 'file' : 'done'} tone={lacking ? 'amber' : 'green'} />}
        title={name}
        detail={words}
        onPress={onPress}
      >
        <Stack aria-hidden style={styles.below}>
          <Progress fraction={total && 1 - lacking / total} label={words} />
        </Stack>
      </ListRow>
    </Card>
  );
};

const StandingCard = ({ record: { id, file, name } }) => {
  const { t } = useTranslation('files');
  const { styles } = useStyles(stylesFor);
  const navigation = useNavigation();
  const route = file
    ? ['File', { id: file.id }]
    : ['FileForm', { ...CERTIFICATE, person: id, name }];
  return (
    <Card>
      <PersonRow
        id={id}
        {...(file && { detail: file.name })}
        onPress={() => navigation.navigate(...route)}
      >
        <Row wrap gap="xs" style={styles.below}>
          {file ? <FilePills file={file} /> : <Pill state="expired" label={t('staff.missing')} />}
        </Row>
      </PersonRow>
    </Card>
  );
};

/** The names that files about people go by and, for one of them, who lacks a valid one. */
export const StaffFilesScreen = ({ navigation }) => {
  const { t } = useTranslation('files');
  const { filters, setFilter, searchBox } = useFilters({ role: 'field' });
  const { names, standingsFor, ...list } = useStaffFiles(filters.role);
  const name = searchBox.value.trim();
  const standings = name ? standingsFor(name).map((standing) => ({ ...standing, name })) : [];
  const headingOf = ({ isLacking }) =>
    t(isLacking ? 'staff.lacking' : 'staff.having', {
      people: standings.filter((other) => other.isLacking === isLacking).length,
    });
  const choices = names.map((each) => ({ ...each, onPress: () => searchBox.onChange(each.name) }));
  const roles = [{ value: 'field', label: t('role.field') }, { label: t('everyone') }];
  const empty = {
    icon: 'people',
    title: t('staff.empty.title'),
    body: t('staff.empty.body'),
    action: { label: t('staff.empty.action'), onPress: () => navigation.navigate('Employees') },
  };

  return (
    <Screen
      title={t('staff.title')}
      below={<SearchField label={t('staff.search')} {...searchBox} />}
    >
      <ChipRow>
        <ChipChoices
          label={t('roleField')}
          options={roles}
          value={filters.role}
          onChange={setFilter('role')}
        />
      </ChipRow>
      <RecordList
        list={{ ...list, records: name ? standings : choices }}
        Item={name ? StandingCard : NameCard}
        headingOf={name ? headingOf : () => t('staff.choose')}
        filters={{ name, role: filters.role }}
        empty={list.isKnown ? empty : { icon: 'offline', title: t('errors:needsConnection') }}
      />
    </Screen>
  );
};

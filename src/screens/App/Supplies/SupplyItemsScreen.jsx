import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Medallion } from '#components/atoms/Medallion';
import { ListRow } from '#components/molecules/ListRow';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { RecordList } from '#components/organisms/RecordList';
import { supplyItems } from '#domain/kinds/supplyItems';
import { comparableOf } from '#domain/records/search';
import { useSupplyItemActions, useSupplyItems } from '#hooks/reporting/useSupplies';
import { useWording } from '#hooks/scope/useScope';
import { useFirstSeen } from '#hooks/sync/useDraft';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { pictureOf } from './supplyPictures.js';

const ItemCard = ({ record }) => {
  const navigation = useNavigation();
  const title = useWording()(record, 'name');
  return (
    <Card>
      <ListRow
        leading={<Medallion icon={pictureOf(record.id)} tone={record.archived ? 'grey' : 'blue'} />}
        title={title}
        detail={[record.name, record.name_es].find((name) => name !== title)}
        onPress={() => navigation.navigate('SupplyItemForm', { id: record.id })}
      >
        <UnsentMark path={record.path} />
      </ListRow>
    </Card>
  );
};

export const SupplyItemsScreen = ({ navigation }) => {
  const { t } = useTranslation('reporting');
  const list = useSupplyItems();
  return (
    <Screen
      title={t('list')}
      add={{ label: t('newItem'), onPress: () => navigation.navigate('SupplyItemForm') }}
    >
      <RecordList
        list={{ ...list, records: [...list.records].sort((a, b) => a.archived - b.archived) }}
        Item={ItemCard}
        headingOf={({ archived }) => t(archived ? 'notOffered' : 'offered')}
      />
    </Screen>
  );
};

const OfferedField = () => {
  const { t } = useTranslation('reporting');
  const [{ value }, , { setValue }] = useField('archived');
  return (
    <Card>
      <SwitchRow
        title={t('offered')}
        detail={t('offeredHint')}
        value={!value}
        onChange={(on) => setValue(!on)}
      />
    </Card>
  );
};

const schemaBeside = (others) =>
  supplyItems.schema.shape({
    name: supplyItems.schema.fields.name.test(
      'new',
      { key: 'itemListed' },
      (name) => !name || others.every((other) => comparableOf(other.name) !== comparableOf(name)),
    ),
  });

export const SupplyItemFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('reporting');
  const [{ records, isLoading }, { save }] = [useSupplyItems(), useSupplyItemActions()];
  const listed = isLoading ? null : records.find(({ id }) => id === params.id);
  const item = useFirstSeen(`supplyItems/${params.id}`, listed);
  if (params.id && !item) return <UnavailableScreen state={isLoading ? 'loading' : 'missing'} />;
  return (
    <FormScreen
      title={t(item ? 'editItem' : 'newItem')}
      schema={schemaBeside(records.filter(({ id }) => id !== params.id))}
      values={item}
      onSave={(values) => save(item, values)}
    >
      <TextField name="name" label={t('itemName')} placeholder={t('itemHint')} />
      <TextField optional name="name_es" label={t('scope:inSpanish')} />
      {item && <OfferedField />}
    </FormScreen>
  );
};

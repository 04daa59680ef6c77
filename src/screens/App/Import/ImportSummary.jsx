import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, SectionTitle } from '#components/molecules/Section';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { ImportColumns } from './ImportColumns.jsx';
import { ImportContext } from './ImportContext.jsx';
import { AddressQuestion, OwnerQuestion, TwinsQuestion } from './ImportQuestions.jsx';
import { ROW_STATES } from './ImportRow.jsx';

const Counts = ({ name, groups }) => {
  const { t } = useTranslation('import');
  return (
    <Card padded>
      <Text strong>{name}</Text>
      {groups.size > 0 && (
        <Row wrap>
          {[...groups].map(([state, rows]) => (
            <Pill
              key={state}
              state={ROW_STATES[state]}
              label={`${t(`state.${state}`)}: ${rows.length}`}
            />
          ))}
        </Row>
      )}
      <Text variant="small" color="quiet">
        {t(groups.has('wrong') ? 'wrongHint' : 'columnsHint')}
      </Text>
    </Card>
  );
};

const Source = () => {
  const { t } = useTranslation('import');
  const ask = useSheet();
  const { preview, chooseTable, chooseOwner, isBusy } = use(ImportContext);
  const { tables, table, owner } = preview;
  const pickSheet = async () => {
    const options = tables.map(({ sheet }, value) => ({ value, label: sheet }));
    const picked = await ask(PickerSheet, {
      title: t('sheet'),
      options,
      value: tables.indexOf(table),
    });
    if (picked) chooseTable(tables[picked.value]);
  };
  return (
    <RowGroup>
      {tables.length > 1 && (
        <ListRow
          icon="sheet"
          label={t('sheet')}
          title={table.sheet}
          disabled={isBusy}
          onPress={pickSheet}
        />
      )}
      {owner && (
        <ListRow
          icon="client"
          label={t('meaning.client')}
          title={owner.name ?? t('owner.each')}
          disabled={isBusy}
          onPress={() => chooseOwner(null)}
        />
      )}
    </RowGroup>
  );
};

/** What the import understood, above its rows. `groups` maps each state to its rows. */
export const ImportSummary = ({ groups }) => {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { preview, question, isBusy } = use(ImportContext);
  const twins = groups.get('twin') ?? [];
  const needsCodes = groups.get('added')?.some(({ values }) => values.username);
  const giveCodes = { label: t('joining.action'), onPress: () => navigation.navigate('Joining') };
  return (
    <>
      <Counts name={preview.name} groups={groups} />
      {question?.key === 'owner' && <OwnerQuestion />}
      {question?.key === 'address' && (
        <AddressQuestion key={question.column} column={question.column} />
      )}
      {!question && !isBusy && twins.length > 1 && <TwinsQuestion rows={twins} />}
      {needsCodes && !isBusy && <Callout body={t('joining.body')} actions={[giveCodes]} />}
      <Source />
      <ImportColumns />
      {groups.size > 0 && <SectionTitle title={t('rows')} />}
    </>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { TextField } from '#components/molecules/TextField';
import { RecordList } from '#components/organisms/RecordList';
import { tasksOf } from '#domain/jobs/checklist';
import { scopeTemplates } from '#domain/kinds/scopeTemplates';
import { SHIPPED_TEMPLATES } from '#domain/scope/shippedTemplates';
import { useSavedTemplates, useTemplateActions, useWording } from '#hooks/scope/useScope';
import { describeScope } from '#i18n/describeScope';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { ChecklistField } from '#screens/App/WorkOrders/ChecklistField';

const TemplateCard = ({ record }) => {
  const { t } = useTranslation('scope');
  const [navigation, wording] = [useNavigation(), useWording()];
  const { id, path } = record;
  return (
    <Card>
      <ListRow
        leading={<Medallion icon="template" tone={path ? 'blue' : 'grey'} />}
        title={wording(record, 'name')}
        detail={describeScope(t, tasksOf(record))}
        onPress={() => navigation.navigate('TemplateForm', path ? { id } : { from: id })}
      >
        {path && <UnsentMark path={path} />}
      </ListRow>
    </Card>
  );
};

export const TemplatesScreen = ({ navigation }) => {
  const { t } = useTranslation('scope');
  const list = useSavedTemplates();
  return (
    <Screen
      title={t('templates')}
      add={{ label: t('newTemplate'), onPress: () => navigation.navigate('TemplateForm') }}
    >
      <RecordList
        list={{ ...list, records: [...list.records, ...SHIPPED_TEMPLATES] }}
        Item={TemplateCard}
        header={<Text color="quiet">{t('templatesHint')}</Text>}
        headingOf={({ path }) => t(path ? 'ownTemplates' : 'shippedTemplates')}
      />
    </Screen>
  );
};

export const TemplateFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('scope');
  const [{ create, edit, remove }, wording] = [useTemplateActions(), useWording()];
  const shipped = SHIPPED_TEMPLATES.find(({ id }) => id === params.from);
  const blank = shipped && {
    name: t('copyOf', { name: wording(shipped, 'name') }),
    checklist: shipped.checklist,
  };
  return (
    <FormGate collection="scopeTemplates" id={params.id}>
      {(template) => (
        <FormScreen
          title={t(template ? 'editTemplate' : 'newTemplate')}
          schema={scopeTemplates.schema}
          values={template ?? blank}
          onSave={(values) => (template ? edit(template, values) : create(values))}
          removal={
            template && {
              label: t('removeTemplate.yes'),
              question: 'scope:removeTemplate',
              run: () => remove(template),
            }
          }
        >
          {shipped && <Callout body={t('shippedHint')} />}
          <TextField name="name" label={t('templateName')} />
          <ChecklistField isTemplate name="checklist" />
        </FormScreen>
      )}
    </FormGate>
  );
};

import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { TextField } from '#components/molecules/TextField';
import * as field from '#domain/input/fields';
import { tickets } from '#domain/kinds/tickets';
import { PROBLEMS, SUPPLIES } from '#domain/reporting/categories';
import { usePlace } from '#hooks/directory/useDirectory';
import { useSendReport } from '#hooks/reporting/useReporting';
import { useSuppliesAsked } from '#hooks/reporting/useSupplies';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { SuppliesField } from '#screens/App/Supplies/SuppliesField';
import { PhotosField } from '#screens/App/Tickets/PhotosField';
import { CategoryField } from './CategoryField.jsx';

const problemSchema = object({
  category: field.choice(PROBLEMS, null).required({ key: 'category' }),
  description: tickets.schema.fields.description,
  photos: array().default([]),
});
const suppliesSchema = tickets.schema.pick(['category', 'supplies', 'description']);

const ReportForm = ({ order, children, ...form }) => {
  const { t } = useTranslation('reporting');
  const send = useSendReport();
  return (
    <FormScreen
      subtitle={usePlace(order).name}
      saveLabel={t('send')}
      onSave={(values) => send(order, values)}
      {...form}
    >
      {children}
      <TextField optional name="description" label={t('words')} lines={2} />
    </FormScreen>
  );
};

export const ProblemFormScreen = ({ route }) => {
  const { t } = useTranslation('reporting');
  return (
    <FormGate collection="workOrders" id={route.params.id}>
      {(order) => (
        <ReportForm order={order} title={t('problem')} schema={problemSchema}>
          <CategoryField />
          <PhotosField />
        </ReportForm>
      )}
    </FormGate>
  );
};

const SuppliesForm = ({ order }) => {
  const { t } = useTranslation('reporting');
  return (
    <ReportForm
      order={order}
      title={t('needSupplies')}
      schema={suppliesSchema}
      values={{ category: SUPPLIES }}
    >
      <SuppliesField asked={useSuppliesAsked(order)} />
    </ReportForm>
  );
};

export const SuppliesFormScreen = ({ route }) => (
  <FormGate collection="workOrders" id={route.params.id}>
    {(order) => <SuppliesForm order={order} />}
  </FormGate>
);

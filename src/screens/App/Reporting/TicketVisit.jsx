import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '#components/molecules/PickerField';
import { Section } from '#components/molecules/Section';
import { STILL_LOADING } from '#components/organisms/PickerSheet';
import { isDeskStaff } from '#domain/people/roles';
import { PLACE } from '#domain/schedule/rules';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useKnown, useRecord } from '#hooks/data/useRecord';
import { useNames, useSites } from '#hooks/directory/useDirectory';
import { useRecentVisits } from '#hooks/reporting/useReporting';
import { DatedOrderCard } from '#screens/App/WorkOrders/OrderCard';

// A ticket's assignee may have had no part in the visit, and then cannot read it.
const useVisit = (id) => {
  const isDesk = isDeskStaff(useUser());
  useRecord('workOrders', isDesk ? id : null);
  return useKnown('workOrders', id);
};

/** The visit that a ticket was reported from, or complains of. */
export const TicketVisit = ({ ticket }) => {
  const { t } = useTranslation('reporting');
  const order = useVisit(ticket.order_id);
  if (!order) return null;
  return (
    <Section title={t('visit')}>
      <DatedOrderCard record={order} />
    </Section>
  );
};

const VisitPicker = ({ linked }) => {
  const { t } = useTranslation('reporting');
  const [format, nameOf] = [useFormat(), useNames()];
  const { values } = useFormikContext();
  const { records, isLoading, isPartial, hasFailed } = useRecentVisits(values);
  const orders =
    !linked || records.some(({ id }) => id === linked?.id) ? records : [linked, ...records];

  const options = orders.map((order) => ({
    value: order.id,
    label: format.moment(order.scheduled_start),
    detail: [
      order.title,
      t(`common:status.${order.status}`),
      ...order.assignee_ids.map(nameOf),
    ].join(' · '),
  }));
  return (
    <PickerField
      optional
      name="order_id"
      icon="order"
      label={t('visit')}
      hint={t('visitHint')}
      options={isLoading ? [...options, STILL_LOADING] : options}
      emptyText={t(
        (hasFailed && 'common:loadFailed') || (isPartial ? 'common:noneSaved' : 'noVisits'),
      )}
    />
  );
};

/** Links a ticket to one of its building's past visits. Moving the ticket elsewhere undoes that. */
export const VisitField = () => {
  const { values, initialValues, setFieldValue } = useFormikContext();
  const [linked, isDesk] = [useVisit(values.order_id), isDeskStaff(useUser())];
  const differs = (other, fields) => fields.some((name) => values[name] !== other?.[name]);
  const isElsewhere =
    Boolean(linked) && differs(linked, PLACE) && differs(initialValues, [...PLACE, 'order_id']);
  useEffect(() => {
    if (isElsewhere) setFieldValue('order_id', null);
  }, [isElsewhere, setFieldValue]);

  const hasSites = useSites().records.some(({ client_id }) => client_id === values.client_id);
  const isPlaced = Boolean(values.site_id || linked || (values.client_id && !hasSites));
  return isDesk && isPlaced && <VisitPicker linked={linked} />;
};

import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { canCancelOrder, hasMissedStart } from '#domain/kinds/workOrders';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useOtherApps } from '#hooks/app/useOtherApps';
import { useOrderActions } from '#hooks/workOrders/useWorkOrders';
import { JobHeading } from '#screens/App/Jobs/JobHeading';
import { PlaceGroup } from '#screens/App/Jobs/PlaceGroup';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { FromTicket } from './FromTicket.jsx';
import { useScope } from './useScope.js';

export const OrderDetails = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { directions } = useOtherApps();
  const actions = useOrderActions();
  const { started_at, completed_at, start_lat: lat, start_lng: lng } = order;

  const scopeOf = useScope();

  const cancel = async () => {
    const scope = await scopeOf(order);
    if (
      !scope ||
      !(await confirm('workOrders:cancelQuestion', {
        danger: true,
        context: scope === 'onward' ? scope : undefined,
      }))
    )
      return;
    await (scope === 'onward' ? actions.cancelOnward : actions.cancel)(order);
  };

  return (
    <>
      <NoticesAbout path={order.path} />
      <JobHeading job={order} />
      {hasMissedStart(order) && (
        <Callout tone="amber" title={t('missed.title')} body={t('missed.body')} />
      )}
      {order.ticket_id && <FromTicket order={order} />}
      <RowGroup title={t('when')}>
        <ListRow icon="calendar" label={t('schedule')} title={format.shift(order)} />
        {order.repeat && (
          <ListRow icon="renew" label={t('repeats')} title={t(`repeat.${order.repeat}`)} />
        )}
        {started_at && (
          <ListRow icon="start" label={t('startedAt')} title={format.moment(started_at)} />
        )}
        {lat !== null && (
          <ListRow
            icon="site"
            label={t('startedNear')}
            title={`${lat.toFixed(4)}, ${lng.toFixed(4)}`}
            onPress={() => directions({ lat, lng })}
          />
        )}
        {completed_at && (
          <ListRow
            icon="done"
            label={t('completedAt')}
            title={`${format.moment(completed_at)} · ${format.length(completed_at - started_at)}`}
          />
        )}
      </RowGroup>
      <PlaceGroup job={order} />
      <RowGroup title={t('crew')}>
        {order.assignee_ids.map((id) => (
          <PersonRow key={id} id={id} />
        ))}
        {order.assignee_ids.length === 0 && <ListRow icon="people" title={t('noCrew')} />}
      </RowGroup>
      {canCancelOrder(user, order) && (
        <Button
          kind="caution"
          icon="cancel"
          label={t('cancelQuestion.yes')}
          onPress={() => attempt(cancel)}
        />
      )}
    </>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Row } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, Section } from '#components/molecules/Section';
import { nextChanceFor } from '#domain/inspections/building';
import { MOST_AT_ONCE } from '#domain/inspections/followingUp';
import { failuresOf, isFixed, needsFollowUp } from '#domain/inspections/followUps';
import { isDeskStaff, isManager } from '#domain/people/roles';
import { kindNameOf } from '#domain/records/paths';
import { useUser } from '#hooks/account/useAccount';
import { showToast, useOneAtATime } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNow } from '#hooks/app/useNow';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useInspectionActions } from '#hooks/inspections/useInspections';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { useNextOrders } from '#hooks/sites/usePlaceWork';
import { detailRouteOf } from '#navigation/recordRoutes';
import { FEW } from '#screens/App/Shared/ShortList';
import { FindingCard } from './FindingCard.jsx';

const FollowUpChoices = ({ inspection, lines }) => {
  const { t } = useTranslation('inspections');
  const [format, nameOf, canAssign] = [useFormat(), useNames(), isManager(useUser())];
  const { site } = usePlace(inspection);
  const { followUp } = useInspectionActions();
  const run = useOneAtATime();
  const orders = useNextOrders({ site_id: inspection.site_id }, FEW).records;
  const [{ schedule }, now] = [useSchedule(), useNow()];
  const chance = nextChanceFor(inspection, { schedule, orders, now });
  const assignee_ids = canAssign ? chance.assignee_ids : [];
  const count = lines.length;
  const names = (ids) => ids.map(nameOf).join(', ') || t('tickets:unassigned');

  const choice = (kind, icon, detail) => {
    const make = async () => {
      const line_ids = lines.map(({ id }) => id);
      const values = { ...chance, kind, line_ids, assignee_ids, title: t('orderTitle') };
      await followUp(site, inspection, values);
      showToast(t(`made.${kind}`, { count }));
    };
    return (
      <ListRow
        icon={icon}
        title={t(`make.${kind}`, { count })}
        detail={detail}
        onPress={() => run(make)}
      />
    );
  };
  return (
    <RowGroup title={t('followUp')}>
      {canAssign &&
        choice(
          'workOrders',
          'order',
          `${names(assignee_ids)} · ${format.moment(chance.scheduled_start)}`,
        )}
      {choice('tickets', 'ticket', names(assignee_ids.slice(0, 1)))}
    </RowGroup>
  );
};

const Standing = ({ followUp, canOpen }) => {
  const { t } = useTranslation('inspections');
  const [navigation, format] = [useNavigation(), useFormat()];
  const { state, job, fixed_at } = followUp ?? { state: 'waiting' };
  return (
    <Row wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
      <Row>
        {state === 'fixed' ? (
          <Pill state="pass" icon="check" label={t('fixedOn', { day: format.date(fixed_at) })} />
        ) : (
          <Pill state={state === 'open' ? 'open' : 'fail'} label={t(`state.${state}`)} />
        )}
      </Row>
      {job && canOpen && (
        <Button
          kind="plain"
          label={t(`openJob.${kindNameOf(job)}`)}
          onPress={() => navigation.navigate(...detailRouteOf(job), { pop: true })}
        />
      )}
    </Row>
  );
};

/** What failed, how each failure stands, and the one step that gets the rest put right. */
export const Failures = ({ inspection, photosOf }) => {
  const { t } = useTranslation('inspections');
  const isDesk = isDeskStaff(useUser());
  // Of a void inspection's failures, only those that were sent to someone still matter.
  const failures = failuresOf(inspection).filter(
    (line) => !inspection.voided || !needsFollowUp(line),
  );
  const waiting = failures.filter(needsFollowUp).slice(0, MOST_AT_ONCE);
  if (failures.length === 0) return null;
  return (
    <>
      {isDesk && waiting.length > 0 && <FollowUpChoices inspection={inspection} lines={waiting} />}
      <Section title={t('failures')}>
        {failures.map((line) => (
          <FindingCard
            key={line.id}
            line={line}
            photos={photosOf(line)}
            shownBy={inspection}
            stripe={isFixed(line) ? 'pass' : 'fail'}
          >
            <Standing followUp={line.followUp} canOpen={isDesk} />
          </FindingCard>
        ))}
      </Section>
    </>
  );
};

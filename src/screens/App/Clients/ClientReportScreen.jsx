import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, Section } from '#components/molecules/Section';
import { RecordList } from '#components/organisms/RecordList';
import { concernsClient } from '#domain/reports/clientReview';
import { madeAt } from '#domain/changes/tapTimes';
import { without } from '#domain/shared/values';
import { shiftCalendarDate } from '#domain/time/calendar';
import { quarterOf } from '#domain/time/periods';
import { useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { usePlace } from '#hooks/directory/useDirectory';
import { useClientReport } from '#hooks/reports/useClientReport';
import { describeFigures } from '#i18n/describeResults';
import { PeriodBar } from '#screens/App/Shared/PeriodBar';
import { ReadingState } from '#screens/App/Shared/ReadingState';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';

const ICONS = { visits: 'order', tickets: 'ticket', score: 'inspect' };

const quarterBefore = (day) => quarterOf(shiftCalendarDate(quarterOf(day).first_day, -1));

const Headlines = ({ figures }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(describeFigures(t, useFormat(), figures)).map(([name, words]) => (
        <ListRow key={name} icon={ICONS[name]} label={words.label}>
          <Text variant="title">{words.value}</Text>
          <Text variant="small" color="quiet">
            {words.note}
          </Text>
        </ListRow>
      ))}
    </RowGroup>
  );
};

const TicketChoice = ({ record: { ticket, isNamed, toggle } }) => {
  const format = useFormat();
  const { site } = usePlace(ticket);
  const facts = [ticket.number && `#${ticket.number}`, site?.name, format.date(madeAt(ticket))];
  return (
    <Card>
      <ListRow
        role="checkbox"
        aria-checked={isNamed}
        title={ticket.title}
        detail={facts.filter(Boolean).join(' · ')}
        trailing={<CheckMark checked={isNamed} />}
        onPress={toggle}
      />
    </Card>
  );
};

const Contents = ({ figures, tickets, namedIds, onName }) => {
  const { t } = useTranslation('review');
  const records = tickets.map((ticket) => {
    const { id } = ticket;
    const isNamed = namedIds.includes(id);
    const toggle = () => onName(isNamed ? without(namedIds, [id]) : [...namedIds, id]);
    return { id, ticket, isNamed, toggle };
  });
  const areAllNamed = records.every(({ isNamed }) => isNamed);
  const all = {
    label: t(areAllNamed ? 'nameNone' : 'nameAll'),
    onPress: () => onName(areAllNamed ? [] : tickets.map(({ id }) => id)),
  };
  const header = (
    <>
      <Headlines figures={figures} />
      <Text variant="small" color="quiet">
        {t('leftOut')}
      </Text>
      {tickets.length > 0 && (
        <Section title={t('ticketsToName')} action={all}>
          <Text variant="small" color="quiet">
            {t('namingHint')}
          </Text>
        </Section>
      )}
    </>
  );
  return <RecordList list={{ records }} Item={TicketChoice} header={header} />;
};

const ClientReport = ({ client }) => {
  const { t } = useTranslation('review');
  const [period, setPeriod] = useState(quarterBefore(useCompanyToday()));
  // None at first: a title may have been written for colleagues.
  const [namedIds, setNamedIds] = useState([]);
  const { reading, figures, share } = useClientReport(client, period);
  const [run, isBusy] = useBusy();

  const footer = (
    <ActionBar>
      <Button
        large
        grow
        icon="share"
        label={t('share')}
        disabled={!figures}
        busy={isBusy}
        onPress={() => run(() => share(namedIds))}
      />
    </ActionBar>
  );
  return (
    <Screen
      title={t('title')}
      subtitle={client.name}
      below={<PeriodBar unit="quarter" periodOn={quarterOf} period={period} onChange={setPeriod} />}
      footer={footer}
    >
      {figures ? (
        <Contents
          figures={figures}
          tickets={reading.records?.tickets.filter(concernsClient)}
          namedIds={namedIds}
          onName={setNamedIds}
        />
      ) : (
        <ReadingState reading={reading} />
      )}
    </Screen>
  );
};

export const ClientReportScreen = ({ route }) => (
  <RecordGate collection="clients" id={route.params.id}>
    {(client) => <ClientReport client={client} />}
  </RecordGate>
);

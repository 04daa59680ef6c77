import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup, Section } from '#components/molecules/Section';
import { madeAt } from '#domain/changes/tapTimes';
import { inspectionFingerprints, signatureOn } from '#domain/inspections/sheet';
import { isCounted } from '#domain/kinds/photos';
import { isDeskStaff } from '#domain/people/roles';
import { changesSince } from '#domain/signatures/signature';
import { useUser } from '#hooks/account/useAccount';
import { useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useInspectionReport } from '#hooks/inspections/useInspectionReport';
import { useWording } from '#hooks/scope/useScope';
import { usePhotos } from '#hooks/thread/useThread';
import { Heading } from '#screens/App/Shared/Heading';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { SignatureCard } from '#screens/App/Signatures/SignatureCard';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { AreaCard } from './AreaCard.jsx';
import { Failures } from './Failures.jsx';
import { Remarks } from './Remarks.jsx';
import { RATING_ICONS, ScoreSummary } from './Score.jsx';
import { VoidButton, VoidCallout, VoidLog } from './Voiding.jsx';

const ChangedMark = () => (
  <Fact icon="warning" tone="amber">
    {useTranslation('signature').t('mark')}
  </Fact>
);

const RatedArea = ({ inspection, area, photosOf, changedIds }) => {
  const { t } = useTranslation('inspections');
  const textOf = useWording();
  const [isOpen, setOpen] = useState(area.lines.some(({ id }) => changedIds.includes(id)));
  const renderLine = (line) => (
    <>
      <Row top>
        <Stack grow>
          <Text>{textOf(line)}</Text>
        </Stack>
        <Pill
          state={line.rating}
          icon={RATING_ICONS[line.rating]}
          label={t(`rating.${line.rating ?? 'unrated'}`)}
        />
      </Row>
      {changedIds.includes(line.id) && <ChangedMark />}
      {line.rating !== 'fail' && (
        <Remarks shownBy={inspection} note={line.note} photos={photosOf(line)} />
      )}
    </>
  );
  return (
    <AreaCard
      area={area}
      isOpen={isOpen}
      onToggle={() => setOpen(!isOpen)}
      renderLine={renderLine}
    />
  );
};

const Background = ({ inspection: { created_by, crew_ids, site_id, order_id, ticket_id } }) => {
  const { t } = useTranslation('inspections');
  const [navigation, nameOf, isDesk] = [useNavigation(), useNames(), isDeskStaff(useUser())];
  const link = (screen, id, icon) =>
    id && (
      <ListRow
        icon={icon}
        title={t(`origin.${icon}`)}
        onPress={() => navigation.navigate(screen, { id }, { pop: true })}
      />
    );
  return (
    <RowGroup>
      <PersonRow id={created_by} label={t('inspector')} />
      {crew_ids.length > 0 && (
        <ListRow
          icon="people"
          label={t('workOrders:crew')}
          title={crew_ids.map(nameOf).join(', ')}
        />
      )}
      {link('Site', site_id, 'site')}
      {isDesk && link('Order', order_id, 'order')}
      {isDesk && link('Ticket', ticket_id, 'ticket')}
    </RowGroup>
  );
};

const Inspection = ({ inspection }) => {
  const { t } = useTranslation('inspections');
  const [format, isDesk] = [useFormat(), isDeskStaff(useUser())];
  const { client, site } = usePlace(inspection);
  const photos = usePhotos(inspection);
  const share = useInspectionReport(inspection, photos);
  const [run, isBusy] = useBusy();
  const { areas, notes, voided } = inspection;
  const signature = signatureOn(inspection);
  const { records, more, loadMore } = photos;
  const isWhole = !more && !photos.isLoading && !photos.isPartial && !photos.hasFailed;
  const changes = changesSince(
    signature,
    inspectionFingerprints(inspection, isWhole && records.filter(isCounted)),
  );
  const photosOf = ({ photo_ids }) => records.filter(({ id }) => photo_ids.includes(id));
  // Any line's photos may be on a later page.
  useEffect(() => void (more && loadMore()), [more, loadMore, records.length]);

  const footer = isDesk && !voided && (
    <ActionBar>
      <Button
        large
        grow
        icon="share"
        label={t('review:share')}
        busy={isBusy}
        onPress={() => run(share)}
      />
    </ActionBar>
  );
  return (
    <Screen title={t('one')} footer={footer}>
      <Page>
        <NoticesAbout path={inspection.path} />
        <Heading
          above={format.moment(madeAt(inspection))}
          title={site?.name ?? t('one')}
          below={client?.name}
        />
        {voided ? <VoidCallout {...{ inspection, site }} /> : <ScoreSummary areas={areas} />}
        {notes && <Text selectable>{notes}</Text>}
        {changes.ids.includes('notes') && <ChangedMark />}
        <Failures inspection={inspection} photosOf={photosOf} />
        <Section title={t('areas')}>
          {areas.map((area, index) => (
            <RatedArea key={index} {...{ inspection, area, photosOf }} changedIds={changes.ids} />
          ))}
        </Section>
        {signature && (
          <Section title={t('signature:title')}>
            <SignatureCard signature={signature} changes={changes} />
          </Section>
        )}
        <Background inspection={inspection} />
        <VoidLog inspection={inspection} />
        <VoidButton inspection={inspection} site={site} />
      </Page>
    </Screen>
  );
};

export const InspectionScreen = ({ route }) => (
  <RecordGate collection="inspections" id={route.params.id}>
    {(inspection) => <Inspection inspection={inspection} />}
  </RecordGate>
);

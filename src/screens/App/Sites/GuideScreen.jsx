import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { EmptyState } from '#components/molecules/EmptyState';
import { Page } from '#components/molecules/Page';
import { RowGroup, Section } from '#components/molecules/Section';
import { Skeleton } from '#components/molecules/Skeleton';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useRecord } from '#hooks/data/useRecord';
import { useStaff } from '#hooks/directory/useDirectory';
import { useMediaIntake } from '#hooks/media/useMediaIntake';
import { useHasAllNotes, useWordings } from '#hooks/sites/useGuide';
import { usePhotos } from '#hooks/thread/useThread';
import { TileGrid } from '#screens/App/Jobs/Tiles';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { GuidePhoto } from './GuidePhoto.jsx';
import { SupervisorRow, useSupervisor } from './SupervisorRow.jsx';

const Notes = ({ wordings }) => {
  const { t } = useTranslation('sites');
  const [chosen, choose] = useState(null);
  const shown = wordings.find(({ language }) => language === chosen) ?? wordings[0];
  const other = wordings.find((wording) => wording !== shown)?.language;
  return (
    <Section
      title={t('notesTitle')}
      action={other && { label: t(`readIn.${other}`), onPress: () => choose(other) }}
    >
      <Card padded>
        <Text selectable accessibilityLanguage={shown.language}>
          {shown.text}
        </Text>
      </Card>
    </Section>
  );
};

const NoNotes = ({ onEdit }) => {
  const { t } = useTranslation('sites');
  return (
    <EmptyState
      icon="key"
      title={t('noNotes.title')}
      body={t(onEdit ? 'noNotes.write' : 'noNotes.ask')}
      action={onEdit && { label: t('noNotes.action'), onPress: onEdit }}
    />
  );
};

const Readers = ({ guide }) => {
  const { t } = useTranslation('sites');
  const names = useStaff()
    .records.filter(({ id }) => guide.reader_ids.includes(id))
    .map(({ full_name }) => full_name)
    .join(', ');
  return <Callout tone="grey" icon="lock" body={t(names ? 'readers' : 'noReaders', { names })} />;
};

const Contents = ({ guide, onEdit }) => {
  const { t } = useTranslation('sites');
  const navigation = useNavigation();
  const { addPhotos } = useMediaIntake();
  const wordings = useWordings(guide, 'notes');
  const photos = usePhotos(guide);
  const opening = (route, photo) => () =>
    navigation.navigate(route, { id: guide.id, photo: photo.id });
  const isBlank = wordings.length + photos.records.length === 0;
  const mayHaveMore = photos.isLoading || photos.hasFailed || photos.isPartial;
  const retry = { label: t('common:retry'), icon: 'retry', onPress: photos.refresh };

  return (
    <>
      {wordings.length > 0 ? <Notes wordings={wordings} /> : <NoNotes onEdit={onEdit} />}
      {(onEdit || mayHaveMore || photos.records.length > 0) && (
        <Section
          title={t('thread:photos')}
          action={photos.more && { label: t('showMore'), onPress: photos.loadMore }}
        >
          {photos.isPartial && <Text color="quiet">{t('thread:notOnPhone')}</Text>}
          {photos.records.map((photo) => (
            <GuidePhoto
              key={photo.id}
              photo={photo}
              onOpen={opening('GuidePhoto', photo)}
              onEdit={onEdit && opening('GuidePhotoForm', photo)}
            />
          ))}
          {photos.isLoading && <Skeleton cards={1} />}
          {photos.hasFailed && (
            <Callout tone="red" body={t('common:loadFailed')} actions={[retry]} />
          )}
          {onEdit && (
            <TileGrid group={t('guide')} onAdd={(source) => addPhotos(guide, null, source)} />
          )}
        </Section>
      )}
      {onEdit && <Readers guide={guide} />}
      {!onEdit && !isBlank && <Callout tone="grey" icon="lock" body={t('keepPrivate')} />}
    </>
  );
};

const Guide = ({ site }) => {
  const { t } = useTranslation('sites');
  const navigation = useNavigation();
  const { state, record: guide } = useRecord('guides', site.id);
  const supervisor = useSupervisor(site);
  const hasAllNotes = useHasAllNotes();
  const onEdit =
    isDeskStaff(useUser()) && (() => navigation.navigate('GuideForm', { id: site.id }));

  const withoutGuide = () => {
    if (state === 'loading') return <Skeleton />;
    if (onEdit && (state === 'missing' || hasAllNotes)) return <NoNotes onEdit={onEdit} />;
    const words = onEdit ? 'common:unavailable.offline' : `closed.${state}`;
    return (
      <EmptyState icon="lock" tone="grey" title={t(`${words}.title`)} body={t(`${words}.body`)} />
    );
  };

  return (
    <Screen
      title={t('guide')}
      subtitle={site.name}
      actions={[onEdit && { icon: 'edit', label: t('editNotes'), onPress: onEdit }]}
    >
      <Page>
        <NoticesAbout path={site.path} />
        {guide && <NoticesAbout path={guide.path} />}
        {guide ? <Contents guide={guide} onEdit={onEdit} /> : withoutGuide()}
        {supervisor && !onEdit && (
          <RowGroup title={t('help')}>
            <SupervisorRow supervisor={supervisor} />
          </RowGroup>
        )}
      </Page>
    </Screen>
  );
};

export const GuideScreen = ({ route }) => (
  <RecordGate collection="sites" id={route.params.id}>
    {(site) => <Guide site={site} />}
  </RecordGate>
);

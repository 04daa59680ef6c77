import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { Section } from '#components/molecules/Section';
import { useRecord } from '#hooks/data/useRecord';
import { FileCard } from './FileCard.jsx';

const MOST_VERSIONS = 20;

export const EarlierVersions = ({ file, depth = 0, isTitled = false }) => {
  const { t } = useTranslation('files');
  const { record, tombstone } = useRecord('files', depth < MOST_VERSIONS && file.replaces_id);
  const earlier = record ?? tombstone;
  if (earlier?.successor_id !== file.id) return null;

  const rest = (
    <EarlierVersions file={earlier} depth={depth + 1} isTitled={isTitled || Boolean(record)} />
  );
  if (!record) return rest;
  return (
    <Section title={!isTitled && t('earlierVersions')}>
      <FileCard record={record} />
      {rest}
    </Section>
  );
};

export const NewerVersion = ({ file }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  if (!file.successor_id) return null;
  const open = {
    label: t('openNewer'),
    onPress: () => navigation.navigate('File', { id: file.successor_id }, { pop: true }),
  };
  return (
    <Callout
      tone="amber"
      icon="history"
      body={t(file.superseded ? 'replaced' : 'renewalUploading')}
      actions={[open]}
    />
  );
};
